// Draws the app's icons: three cars in line on a bend. Run `node frontend/assets/draw.mjs` after a change.
import { writeFileSync } from 'node:fs';
import { crc32, deflateSync } from 'node:zlib';

const NAVY = [0x1e, 0x3e, 0x7b];
const BUTTER = [0xff, 0xec, 0x80];
const IVORY = [0xf7, 0xf2, 0xe8];
const WHITE = [0xff, 0xff, 0xff];

// The map's heading arrow, pointing up, in a square from −1 to 1.
const ARROW = [
  [0, -1],
  [0.78, 0.85],
  [0, 0.42],
  [-0.78, 0.85],
];
const ROUNDING = 0.1;
const CARS = [
  { x: 0.28, y: -0.41, size: 0.36, headingDeg: 52, color: BUTTER },
  { x: -0.25, y: 0.03, size: 0.24, headingDeg: 33, color: IVORY },
  { x: -0.48, y: 0.5, size: 0.17, headingDeg: 12, color: IVORY },
];

/** Distance from a point to the arrow's outline, negative inside. */
function arrowDistance(x, y) {
  let nearest = Infinity;
  let inside = false;
  ARROW.forEach(([ax, ay], corner) => {
    const [bx, by] = ARROW[(corner + 1) % ARROW.length];
    const [dx, dy] = [bx - ax, by - ay];
    const along = Math.min(1, Math.max(0, ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy)));
    nearest = Math.min(nearest, Math.hypot(x - ax - along * dx, y - ay - along * dy));
    if (ay > y !== by > y && x < ax + ((y - ay) * dx) / dy) inside = !inside;
  });
  return (inside ? -nearest : nearest) - ROUNDING;
}

function carDistance(car, x, y) {
  const turn = (car.headingDeg * Math.PI) / 180;
  const [dx, dy] = [(x - car.x) / car.size, (y - car.y) / car.size];
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  return arrowDistance(dx * cos + dy * sin, dy * cos - dx * sin) * car.size;
}

function pixel({ px, scale, ground, ink }, column, row) {
  const pixelsPerUnit = (px * scale) / 2;
  const [x, y] = [column, row].map((index) => (index + 0.5 - px / 2) / pixelsPerUnit);
  const covers = CARS.map((car) => Math.min(1, Math.max(0, 0.5 - carDistance(car, x, y) * pixelsPerUnit)));
  const cover = Math.max(...covers);
  const color = ink ?? CARS[covers.indexOf(cover)].color;
  return ground ? color.map((value, i) => ground[i] + (value - ground[i]) * cover) : [...color, cover * 255];
}

function pngChunk(type, data) {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

function png(picture) {
  const indexes = [...Array(picture.px).keys()];
  const rows = indexes.map((row) =>
    Buffer.from([0, ...indexes.flatMap((column) => pixel(picture, column, row))]),
  );
  const header = Buffer.alloc(13);
  header.writeUInt32BE(picture.px, 0);
  header.writeUInt32BE(picture.px, 4);
  // The App Store refuses an icon that has an alpha channel.
  header.set([8, picture.ground ? 2 : 6], 8);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(Buffer.concat(rows), { level: 9 })),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

const PICTURES = {
  'icon.png': { px: 1024, scale: 0.86, ground: NAVY },
  // Android's launcher and splash screen crop this one to a circle.
  'mark.png': { px: 1024, scale: 0.56 },
  'notification.png': { px: 96, scale: 1.1, ink: WHITE },
  'favicon.png': { px: 96, scale: 1, ground: NAVY },
};

for (const [name, picture] of Object.entries(PICTURES))
  writeFileSync(new URL(name, import.meta.url), png(picture));
