import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RULER_HEIGHT, RULER_WIDTH, type TableLayout } from '../tableLayout';
import { Rulers } from './Rulers';
import type { TableZoom } from './useTableZoom';

const PIXEL_RATIO = PixelRatio.get();

interface TableViewportProps {
  layout: TableLayout;
  tableZoom: TableZoom;
  /** The grid, laid out at tableZoom.committedZoom. */
  children: ReactNode;
}

/**
 * Scaled text is blurred on iOS, so the grid has its real size and an inverse scale, which cancels
 * the animated scale once a gesture ends. React commits the size and the inverse scale together,
 * so no frame shows one without the other.
 */
export function TableViewport({ layout, tableZoom, children }: TableViewportProps): ReactElement {
  const { camera, committedZoom, gesture } = tableZoom;
  const { tableSize, viewportSize } = layout;
  const cameraStyle = useAnimatedStyle(() => {
    const { zoom, scrollX, scrollY } = camera.get();
    return {
      transform: [
        { translateX: -Math.round(scrollX * PIXEL_RATIO) / PIXEL_RATIO },
        { translateY: -Math.round(scrollY * PIXEL_RATIO) / PIXEL_RATIO },
        { scale: zoom },
      ],
    };
  });
  const gridStyle = {
    width: tableSize.width * committedZoom,
    height: tableSize.height * committedZoom,
    transform: [{ scale: 1 / committedZoom }],
  };
  // On a short screen the fitted table extends into the area that the zoom bar later takes.
  const height =
    committedZoom === 1 ? Math.max(viewportSize.height, tableSize.height) : viewportSize.height;

  return (
    <View role="group" aria-label="Periodic table" style={styles.table}>
      <Rulers camera={camera} tableSize={tableSize} width={viewportSize.width} height={height} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.viewport, { width: viewportSize.width, height }]}>
          <Animated.View style={[styles.layer, tableSize, cameraStyle]}>
            <View style={[styles.layer, gridStyle]}>{children}</View>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { position: 'absolute', paddingTop: RULER_HEIGHT, paddingLeft: RULER_WIDTH },
  viewport: { overflow: 'hidden' },
  layer: { position: 'absolute', transformOrigin: 'left top' },
});
