import { amountTop, durationTop } from './scale';

test.each([
  [1, 2],
  [3, 4],
  [9, 10],
  [900, 1000],
  [2001, 3000],
  [40_000, 40_000],
])('a chart whose highest column is %d ends at %d', (highest, top) => {
  expect(amountTop(highest)).toBe(top);
});

test.each([
  [0, 30],
  [31, 60],
  [61, 120],
  [250, 360],
])('a longest wait of %d s is charted up to %d s', (highest, top) => {
  expect(durationTop(highest * 1000)).toBe(top * 1000);
});
