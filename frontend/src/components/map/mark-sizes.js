export const STOP_SIZE = 28;

// The marker's diameter, its label's largest size, the most of that which the name may take, and what a mark
// adds to it: an icon, and its words too unless `wordless`.
const SIZES = [
  { roomPx2: 22000, dot: 36, label: { width: 190, height: 28 }, nameWidth: 96, markWidth: 116, tight: false },
  { roomPx2: 10000, dot: 26, label: { width: 148, height: 20 }, nameWidth: 80, markWidth: 96, tight: true },
  {
    roomPx2: -Infinity,
    dot: 22,
    label: { width: 100, height: 17 },
    nameWidth: 34,
    markWidth: 18,
    tight: true,
    wordless: true,
  },
];

/** Markers and labels shrink when many cars share little map. */
export const markSizes = (labelCount, { width, height }) =>
  SIZES.find(({ roomPx2 }) => (width * height) / Math.max(1, labelCount) >= roomPx2);

export const labelSize = ({ label, markWidth }, isMarked) =>
  isMarked ? { ...label, width: label.width + markWidth } : label;
