import { SPACING } from '../theme';

export const COLUMN_COUNT = 18;
const PERIOD_COUNT = 7;
/** The gap above the lanthanides, in rows. */
export const F_BLOCK_GAP = 0.4;
/** The table's height in rows. */
export const ROW_EXTENT = PERIOD_COUNT + F_BLOCK_GAP + 2;

export const RULER_WIDTH = 14;
export const RULER_HEIGHT = 18;
/** The height of the minimap and legend under the zoomed table in portrait. */
export const ZOOM_BAR_HEIGHT = 116;

const MAX_CELL_ASPECT = 1.3;
const MIN_CELL_HEIGHT = 18;
/** In portrait, the fitted table leaves the rest of the window's height to the legend. */
const MAX_HEIGHT_FRACTION = 0.46;
const MIN_LANDSCAPE_WIDTH = 560;
const SIDE_PANEL_FRACTION = 0.28;
const MIN_SIDE_PANEL_WIDTH = 224;

export interface Size {
  width: number;
  height: number;
}

export interface TableLayout {
  /** The distance between neighboring cells of the fitted table. */
  cellSize: Size;
  /** The fitted table, without its rulers. */
  tableSize: Size;
  /** The area in which the table zooms and pans. */
  viewportSize: Size;
  /** Zero in portrait, where the panel is below the table. */
  sidePanelWidth: number;
}

export function isLandscape(frame: Size): boolean {
  return frame.width > frame.height && frame.width >= MIN_LANDSCAPE_WIDTH;
}

/** The top edge of the 1-based gridRow, in rows. */
export function getRowOffset(gridRow: number): number {
  return gridRow - 1 + (gridRow > PERIOD_COUNT ? F_BLOCK_GAP : 0);
}

/** Divides contentSize, the area under the color mode control, between the table and its panel. */
export function computeTableLayout(contentSize: Size, frame: Size): TableLayout {
  const hasSidePanel = isLandscape(frame);
  const sidePanelWidth = hasSidePanel
    ? Math.max(MIN_SIDE_PANEL_WIDTH, contentSize.width * SIDE_PANEL_FRACTION)
    : 0;
  const viewportSize = {
    width: contentSize.width - sidePanelWidth - RULER_WIDTH - SPACING.xs,
    height: Math.max(
      0,
      contentSize.height - RULER_HEIGHT - (hasSidePanel ? SPACING.xs : ZOOM_BAR_HEIGHT),
    ),
  };
  const heightLimit = hasSidePanel ? viewportSize.height : frame.height * MAX_HEIGHT_FRACTION;
  const width = viewportSize.width / COLUMN_COUNT;
  const height = Math.min(
    width * MAX_CELL_ASPECT,
    Math.max(MIN_CELL_HEIGHT, heightLimit / ROW_EXTENT),
  );

  return {
    cellSize: { width, height },
    tableSize: { width: viewportSize.width, height: height * ROW_EXTENT },
    viewportSize,
    sidePanelWidth,
  };
}
