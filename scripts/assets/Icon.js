const {PNG} = require('pngjs');

const TEAL = [0x14, 0x7b, 0x7b];
const WHITE = [0xff, 0xff, 0xff];

// The mark is a stopwatch around a pulse trace. It fits a circle of radius 1 about the origin, with y downwards.
const dial = {y: 0.12, radius: 0.74, halfWidth: 0.07};
// prettier-ignore
const strokes = [
  {halfWidth: 0.07, points: [[-0.2, -0.88], [0.2, -0.88]]},
  {halfWidth: 0.07, points: [[0, -0.88], [0, -0.64]]},
  {halfWidth: 0.07, points: [[0.54, -0.42], [0.66, -0.54]]},
  {halfWidth: 0.058, points: [[-0.5, 0.14], [-0.26, 0.14], [-0.11, -0.26], [0.11, 0.5], [0.26, 0.14], [0.5, 0.14]]},
];
const segments = strokes.flatMap(({halfWidth, points}) =>
  points.slice(1).map((to, index) => ({from: points[index], to, halfWidth})),
);

const clamp = (value) => Math.min(1, Math.max(0, value));

function distanceToSegment(x, y, {from: [x0, y0], to: [x1, y1], halfWidth}) {
  const [dx, dy] = [x1 - x0, y1 - y0];
  const along = clamp(((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy));
  return Math.hypot(x - x0 - along * dx, y - y0 - along * dy) - halfWidth;
}

const distanceToMark = (x, y) =>
  segments.reduce(
    (nearest, segment) => Math.min(nearest, distanceToSegment(x, y, segment)),
    Math.abs(Math.hypot(x, y - dial.y) - dial.radius) - dial.halfWidth,
  );

/** A PNG of the white mark, `size` pixels square, filling a circle `span` of that wide, on teal or on nothing. */
function drawIcon({size, span, transparent = false}) {
  const image = new PNG({width: size, height: size});
  const radius = (size * span) / 2;
  const place = (pixel) => (pixel + 0.5 - size / 2) / radius;
  for (let index = 0; index < size * size; index++) {
    const ink = clamp(0.5 - radius * distanceToMark(place(index % size), place(Math.floor(index / size))));
    const colour = transparent ? WHITE : TEAL.map((ground, channel) => ground + (WHITE[channel] - ground) * ink);
    image.data.set([...colour, transparent ? 255 * ink : 255].map(Math.round), index * 4);
  }
  // The App Store refuses an icon that has an alpha channel.
  return PNG.sync.write(image, {colorType: transparent ? 6 : 2});
}

module.exports = {drawIcon};
