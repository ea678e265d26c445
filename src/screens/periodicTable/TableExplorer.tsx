import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatalog } from '../../store/hooks';
import { searchElements } from '../../utils/catalog';
import type { Element } from '../../utils/catalog/types';
import { Deferred } from '../components/Deferred';
import { createThemedStyles, SPACING } from '../theme';
import type { Coloring } from './coloring/types';
import { ElementGrid } from './grid/ElementGrid';
import { TablePanel } from './panel/TablePanel';
import { computeTableLayout, RULER_HEIGHT } from './tableLayout';
import { TableViewport } from './zoom/TableViewport';
import { MIN_ZOOM, useTableZoom } from './zoom/useTableZoom';
import { ZoomBar } from './zoom/ZoomBar';

/** With less room than this under the table, as above a keyboard, the search covers the table. */
const MIN_SEARCH_HEIGHT = 200;

interface TableExplorerProps {
  coloring: Coloring;
  /** Null while the user is not searching. */
  query: string | null;
  highlightedLabel: string | null;
  onQueryChange: (query: string | null) => void;
  onHighlight: (label: string | null) => void;
  onSelect: (element: Element) => void;
}

/** The zoomable table, with the panel while it is fitted and the zoom bar while it is zoomed. */
export const TableExplorer = memo(function TableExplorer(props: TableExplorerProps): ReactElement {
  const { coloring, query, highlightedLabel, onSelect } = props;
  const styles = useStyles();
  const { elements } = useCatalog();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const width = frame.width - insets.left - insets.right;
  const [height, setHeight] = useState(frame.height);
  const layout = useMemo(
    () => computeTableLayout({ width, height }, frame),
    [width, height, frame],
  );
  const tableZoom = useTableZoom(layout);
  const { camera, committedZoom, isPanning } = tableZoom;

  const matches = useMemo(
    () => (query?.trim() ? searchElements(query, elements) : null),
    [query, elements],
  );
  const legendEntries = coloring.legend.kind === 'discrete' ? coloring.legend.entries : [];
  const highlightedEntry = legendEntries.find(entry => entry.label === highlightedLabel);

  const tableBottom = RULER_HEIGHT + Math.round(layout.tableSize.height) + SPACING.sm;
  const isTableCovered = query !== null && height - tableBottom < MIN_SEARCH_HEIGHT;
  const panelPosition =
    layout.sidePanelWidth > 0
      ? { top: 0, left: width - layout.sidePanelWidth }
      : { top: isTableCovered ? 0 : tableBottom, left: 0 };
  const panelFade = useAnimatedStyle(() => ({
    opacity: interpolate(camera.get().zoom, [1, MIN_ZOOM], [1, 0], 'clamp'),
  }));

  // The dragged cell stays under the pointer, so the end of a mouse drag also reports a press.
  const selectCell = useCallback(
    (element: Element) => {
      if (!isPanning.get()) {
        onSelect(element);
      }
    },
    [isPanning, onSelect],
  );

  function updateHeight({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab can report an empty layout.
    if (nativeEvent.layout.height > 0) {
      setHeight(nativeEvent.layout.height);
    }
  }

  return (
    <View style={styles.explorer} onLayout={updateHeight}>
      <TableViewport layout={layout} tableZoom={tableZoom}>
        <ElementGrid
          cells={coloring.cells}
          cellWidth={layout.cellSize.width * committedZoom}
          cellHeight={layout.cellSize.height * committedZoom}
          highlightedElements={matches ?? highlightedEntry?.elements ?? null}
          onSelect={selectCell}
        />
      </TableViewport>
      {committedZoom > 1 ? (
        <ZoomBar coloring={coloring} layout={layout} tableZoom={tableZoom} />
      ) : (
        <Animated.View style={[styles.panel, panelPosition, panelFade]}>
          <Deferred>
            <TablePanel {...props} matches={matches} onZoomIn={tableZoom.zoomIn} />
          </Deferred>
        </Animated.View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  explorer: { flex: 1, overflow: 'hidden' },
  panel: { position: 'absolute', right: 0, bottom: 0, backgroundColor: colors.background },
}));
