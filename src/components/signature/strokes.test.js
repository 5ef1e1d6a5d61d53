import {fitStrokes, formatStrokePath} from './strokes';

test('a corner between touch samples becomes a curve', () => {
  const stroke = [
    {x: 0, y: 0},
    {x: 10, y: 0},
    {x: 10, y: 10},
  ];

  expect(formatStrokePath(stroke)).toContain('Q10.0 0.0 10.0 5.0');
});

test.each([
  [
    'are unchanged on a larger pad',
    {width: 800, height: 220},
    {x: 600, y: 100},
  ],
  ['shrink to a narrower pad', {width: 300, height: 220}, {x: 300, y: 50}],
  ['shrink to a shorter pad', {width: 800, height: 25}, {x: 150, y: 25}],
])('strokes %s', (_, padSize, expectedPoint) => {
  expect(fitStrokes([[{x: 600, y: 100}]], padSize)).toEqual([[expectedPoint]]);
});
