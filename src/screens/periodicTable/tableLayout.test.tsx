import { COLUMN_COUNT, computeTableLayout, RULER_HEIGHT, RULER_WIDTH } from './tableLayout';

test.each([
  ['a small phone', { width: 320, height: 568 }, { width: 320, height: 376 }],
  ['a large phone', { width: 430, height: 932 }, { width: 430, height: 670 }],
  ['a phone in landscape', { width: 844, height: 390 }, { width: 750, height: 272 }],
  ['a tablet', { width: 820, height: 1180 }, { width: 820, height: 960 }],
  ['a tablet in landscape', { width: 1180, height: 820 }, { width: 1180, height: 640 }],
])('the whole table fits on %s', (_, frame, contentSize) => {
  const { cellSize, tableSize, sidePanelWidth } = computeTableLayout(contentSize, frame);
  expect(RULER_WIDTH + COLUMN_COUNT * cellSize.width + sidePanelWidth).toBeLessThanOrEqual(
    contentSize.width,
  );
  expect(RULER_HEIGHT + tableSize.height).toBeLessThanOrEqual(contentSize.height);
});

test('the keyboard does not resize the cells in portrait', () => {
  const frame = { width: 390, height: 844 };
  const getCellSize = height => computeTableLayout({ width: 390, height }, frame).cellSize;
  expect(getCellSize(340)).toEqual(getCellSize(590));
});
