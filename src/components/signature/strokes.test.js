import {formatStrokePath} from './strokes';

test('a corner between touch samples becomes a curve', () => {
  const stroke = [
    {x: 0, y: 0},
    {x: 10, y: 0},
    {x: 10, y: 10},
  ];

  expect(formatStrokePath(stroke)).toContain('Q10.0 0.0 10.0 5.0');
});
