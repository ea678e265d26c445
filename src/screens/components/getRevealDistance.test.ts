import { getRevealDistance } from './getRevealDistance';

const VIEWPORT = { top: 100, bottom: 500 };

test.each([
  ['inside the viewport', { top: 200, bottom: 300 }, 0],
  ['below the viewport', { top: 550, bottom: 650 }, 150],
  ['above the viewport', { top: 20, bottom: 80 }, -80],
  ['taller than the viewport and below its top', { top: 250, bottom: 1000 }, 150],
  ['taller than the viewport and above its bottom', { top: -400, bottom: 450 }, -50],
  ['covering the viewport', { top: 0, bottom: 900 }, 0],
])('the scroll distance for a view %s', (_position, view, expectedDistance) => {
  expect(getRevealDistance(view, VIEWPORT)).toBe(expectedDistance);
});
