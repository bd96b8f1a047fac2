import { useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { toQR } from 'toqr';

const ROUGH_SIZE = 140;
/** The blank border that a scanner needs, in cells. */
const MARGIN = 4;

/** The dark cells as `{x, y, width}`, with neighbours in a row joined so that there are fewer views. */
function darkRuns(text) {
  const cells = toQR(text);
  const side = Math.sqrt(cells.length);
  const runs = Array.from({ length: side }, (_, y) => {
    const row = cells.subarray(y * side, (y + 1) * side).join('');
    return [...row.matchAll(/1+/g)].map((run) => ({ x: run.index, y, width: run[0].length }));
  });
  return { side, runs: runs.flat() };
}

export default function QrCode({ text, label }) {
  const { side, runs } = useMemo(() => darkRuns(text), [text]);
  // Whole pixels, or seams would show between the rows.
  const cell = PixelRatio.roundToNearestPixel(ROUGH_SIZE / (side + 2 * MARGIN));
  const size = cell * (side + 2 * MARGIN);
  return (
    <View accessible role="img" aria-label={label} style={[styles.paper, { width: size, height: size }]}>
      {runs.map(({ x, y, width }) => (
        <View
          key={`${x} ${y}`}
          style={[
            styles.ink,
            { left: (x + MARGIN) * cell, top: (y + MARGIN) * cell, width: width * cell, height: cell },
          ]}
        />
      ))}
    </View>
  );
}

// Not from the theme: by night too, a scanner expects dark on light.
const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: 'white' },
  ink: { position: 'absolute', backgroundColor: 'black' },
});
