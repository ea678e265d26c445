import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import type { Cell } from '../coloring/types';
import { COLUMN_COUNT, getRowOffset, ROW_EXTENT, type TableLayout } from '../tableLayout';
import type { TableZoom } from './useTableZoom';

const PADDING = SPACING.xs;
const MAP_WIDTH = 96;
const MAP_HEIGHT = 52;
/** The side of a cell's square, as a fraction of the distance between cells. */
const SQUARE_SIZE = 0.84;

/** One path per color, in a coordinate system of columns and rows. */
function createPathsByColor(cells: Cell[]): [string, string][] {
  const paths = new Map<string, string>();
  for (const { element, backgroundColor } of cells) {
    const corner = `M${element.gridCol - 1} ${getRowOffset(element.gridRow)}`;
    const square = `${corner}h${SQUARE_SIZE}v${SQUARE_SIZE}h-${SQUARE_SIZE}z`;
    paths.set(backgroundColor, (paths.get(backgroundColor) ?? '') + square);
  }
  return [...paths];
}

interface MinimapProps {
  cells: Cell[];
  layout: TableLayout;
  tableZoom: TableZoom;
}

/** Frames the visible part of the table. Touching or dragging it moves the table. */
export function Minimap({ cells, layout, tableZoom }: MinimapProps): ReactElement {
  const styles = useStyles();
  const { camera, centerOn } = tableZoom;
  const { tableSize, viewportSize } = layout;
  const paths = useMemo(() => createPathsByColor(cells), [cells]);

  const frameStyle = useAnimatedStyle(() => {
    const { zoom, scrollX, scrollY } = camera.get();
    const scaleX = MAP_WIDTH / (tableSize.width * zoom);
    const scaleY = MAP_HEIGHT / (tableSize.height * zoom);
    return {
      width: Math.min(MAP_WIDTH, viewportSize.width * scaleX) + PADDING,
      height: Math.min(MAP_HEIGHT, viewportSize.height * scaleY) + PADDING,
      transform: [{ translateX: scrollX * scaleX }, { translateY: scrollY * scaleY }],
    };
  });

  function centerOnTouch({ x, y }: { x: number; y: number }): void {
    'worklet';
    centerOn((x - PADDING) / MAP_WIDTH, (y - PADDING) / MAP_HEIGHT);
  }
  const pan = usePanGesture({ minDistance: 0, onBegin: centerOnTouch, onUpdate: centerOnTouch });

  return (
    <GestureDetector gesture={pan}>
      <View accessible role="img" aria-label="Map of the table" style={styles.map}>
        <Svg
          width={MAP_WIDTH}
          height={MAP_HEIGHT}
          viewBox={`0 0 ${COLUMN_COUNT} ${ROW_EXTENT}`}
          preserveAspectRatio="none"
        >
          {paths.map(([color, path]) => (
            <Path key={color} d={path} fill={color} />
          ))}
        </Svg>
        <Animated.View style={[styles.frame, frameStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: { padding: PADDING, borderRadius: RADII.badge, backgroundColor: colors.surface },
  frame: {
    position: 'absolute',
    top: PADDING / 2,
    left: PADDING / 2,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
