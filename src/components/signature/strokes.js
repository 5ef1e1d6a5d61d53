/** @typedef {{x: number, y: number}[]} Stroke The points of one touch. */

// An accidental tap is shorter than this, in points.
const MIN_SIGNATURE_LENGTH = 20;

const formatPoint = ({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const getMidpoint = (start, end) => ({
  x: (start.x + end.x) / 2,
  y: (start.y + end.y) / 2,
});

const listSegments = stroke =>
  stroke.slice(1).map((end, index) => ({start: stroke[index], end}));

/**
 * Returns SVG path data that joins the midpoints of `stroke` with quadratic
 * curves, so that sparse touch samples leave no corners.
 */
export const formatStrokePath = stroke =>
  [
    `M${formatPoint(stroke[0])}`,
    ...listSegments(stroke).map(
      ({start, end}) =>
        `Q${formatPoint(start)} ${formatPoint(getMidpoint(start, end))}`,
    ),
    `L${formatPoint(stroke.at(-1))}`,
  ].join(' ');

export const hasSignatureLength = strokes =>
  strokes
    .flatMap(listSegments)
    .reduce(
      (length, {start, end}) =>
        length + Math.hypot(end.x - start.x, end.y - start.y),
      0,
    ) >= MIN_SIGNATURE_LENGTH;

/** Scales `strokes` down, if necessary, to fit a pad of `width` by `height`. */
export const fitStrokes = (strokes, {width, height}) => {
  const overflow = strokes
    .flat()
    .reduce((ratio, {x, y}) => Math.max(ratio, x / width, y / height), 1);
  return strokes.map(stroke =>
    stroke.map(({x, y}) => ({x: x / overflow, y: y / overflow})),
  );
};
