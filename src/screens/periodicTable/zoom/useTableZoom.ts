import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TableLayout } from '../tableLayout';

/** A pinch that ends below this zoom returns to the fitted table. */
export const MIN_ZOOM = 1.2;
/** The zoom button makes cells at least this large, which shows all of their text. */
const DETAILED_CELL_SIZE = 62;
const MIN_BUTTON_ZOOM = 1.8;
const MAX_CELL_SIZE = 130;
const TIMING = { duration: 220 };

interface Point {
  x: number;
  y: number;
}

export interface Camera {
  /** 1 for the fitted table. */
  zoom: number;
  /** The viewport's top left corner within the zoomed table, in points. */
  scrollX: number;
  scrollY: number;
}

export interface TableZoom {
  /** Changes on the UI thread in every frame of a gesture, and is always within bounds. */
  camera: DerivedValue<Camera>;
  /** The zoom at which React lays the cells out. It changes once, when a gesture ends. */
  committedZoom: number;
  /** Stays true until the events that end a pan have been handled. */
  isPanning: DerivedValue<boolean>;
  gesture: ReturnType<typeof useSimultaneousGestures>;
  zoomIn: () => void;
  zoomToFit: () => void;
  /** A worklet that centers the viewport on a point given in fractions of the table's size. */
  centerOn: (fractionX: number, fractionY: number) => void;
}

export function useTableZoom({ cellSize, tableSize, viewportSize }: TableLayout): TableZoom {
  const [committedZoom, setCommittedZoom] = useState(1);
  const zoom = useSharedValue(1);
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const isPanning = useSharedValue(false);
  /** The point of the fitted table that stays between the fingers. Null once one finger pans. */
  const pinchAnchor = useSharedValue<Point | null>(null);

  const fittedCellSize = Math.min(cellSize.width, cellSize.height);
  const buttonZoom = Math.max(MIN_BUTTON_ZOOM, DETAILED_CELL_SIZE / fittedCellSize);
  const maximumZoom = Math.max(buttonZoom, MAX_CELL_SIZE / fittedCellSize);

  function getMaximumScroll(dimension: 'width' | 'height', atZoom: number): number {
    'worklet';
    return Math.max(0, tableSize[dimension] * atZoom - viewportSize[dimension]);
  }

  // Clamping on read also keeps the table in bounds after a rotation or an interrupted animation.
  const camera = useDerivedValue(() => ({
    zoom: zoom.get(),
    scrollX: clamp(scrollX.get(), 0, getMaximumScroll('width', zoom.get())),
    scrollY: clamp(scrollY.get(), 0, getMaximumScroll('height', zoom.get())),
  }));

  function animateTo(targetZoom: number, targetScrollX: number): void {
    zoom.set(withTiming(targetZoom, TIMING));
    scrollX.set(withTiming(targetScrollX, TIMING));
    scrollY.set(withTiming(0, TIMING));
    setCommittedZoom(targetZoom);
  }

  // The top right corner has the p-block; the top left corner is mostly empty.
  const zoomIn = (): void => animateTo(buttonZoom, getMaximumScroll('width', buttonZoom));
  const zoomToFit = (): void => animateTo(1, 0);

  function centerOn(fractionX: number, fractionY: number): void {
    'worklet';
    scrollX.set(fractionX * tableSize.width * zoom.get() - viewportSize.width / 2);
    scrollY.set(fractionY * tableSize.height * zoom.get() - viewportSize.height / 2);
  }

  function toFittedPoint(viewportX: number, viewportY: number): Point {
    'worklet';
    const current = camera.get();
    return {
      x: (current.scrollX + viewportX) / current.zoom,
      y: (current.scrollY + viewportY) / current.zoom,
    };
  }

  const pinch = usePinchGesture({
    // The fingers have already moved when the pinch activates, so the anchor is set as they land.
    onTouchesDown: ({ allTouches }) => {
      'worklet';
      if (allTouches.length === 2) {
        const [first, second] = allTouches;
        pinchAnchor.set(toFittedPoint((first.x + second.x) / 2, (first.y + second.y) / 2));
      }
    },
    onUpdate: ({ focalX, focalY, scaleChange, numberOfPointers }) => {
      'worklet';
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) {
        return;
      }
      const anchor = pinchAnchor.get() ?? toFittedPoint(focalX, focalY);
      const nextZoom = clamp(zoom.get() * scaleChange, 1, maximumZoom);
      zoom.set(nextZoom);
      scrollX.set(anchor.x * nextZoom - focalX);
      scrollY.set(anchor.y * nextZoom - focalY);
    },
    onDeactivate: () => {
      'worklet';
      if (zoom.get() < MIN_ZOOM) {
        scheduleOnRN(zoomToFit);
      } else {
        scheduleOnRN(setCommittedZoom, zoom.get());
      }
    },
  });

  const axes = [
    { scroll: scrollX, dimension: 'width', change: 'changeX', velocity: 'velocityX' },
    { scroll: scrollY, dimension: 'height', change: 'changeY', velocity: 'velocityY' },
  ] as const;

  const pan = usePanGesture({
    onBegin: () => {
      'worklet';
      cancelAnimation(scrollX);
      cancelAnimation(scrollY);
    },
    onActivate: () => {
      'worklet';
      isPanning.set(true);
    },
    onUpdate: event => {
      'worklet';
      if (event.numberOfPointers > 1) {
        return;
      }
      pinchAnchor.set(null);
      for (const { scroll, dimension, change } of axes) {
        const maximum = getMaximumScroll(dimension, zoom.get());
        scroll.set(clamp(clamp(scroll.get(), 0, maximum) - event[change], 0, maximum));
      }
    },
    onDeactivate: event => {
      'worklet';
      setTimeout(() => isPanning.set(false));
      // Fingers that lift from a pinch report a velocity that the user did not intend as a fling.
      if (pinchAnchor.get() !== null) {
        return;
      }
      for (const { scroll, dimension, velocity } of axes) {
        const maximum = getMaximumScroll(dimension, zoom.get());
        scroll.set(withDecay({ velocity: -event[velocity], clamp: [0, maximum] }));
      }
    },
  });

  const gesture = useSimultaneousGestures(pinch, pan);
  return { camera, committedZoom, isPanning, gesture, zoomIn, zoomToFit, centerOn };
}
