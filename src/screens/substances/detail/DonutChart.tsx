import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 96;
const RING_WIDTH = 20;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface DonutChartProps {
  /** Clockwise from the top. The percentages add up to 100. */
  slices: { percent: number; color: string }[];
}

/** Decorative: the legend beside it gives the same figures. */
export function DonutChart({ slices }: DonutChartProps): ReactElement {
  const arcLengths = slices.map(({ percent }) => (percent / 100) * CIRCUMFERENCE);
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        {slices.map(({ color }, index) => {
          // Arcs run counterclockwise from the top, each under the later ones, which leaves no seam.
          const visibleLength = arcLengths.slice(index).reduce((sum, length) => sum + length);
          return (
            <Circle
              key={index}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[visibleLength, CIRCUMFERENCE]}
              transform={`matrix(0 -1 -1 0 ${SIZE} ${SIZE})`}
            />
          );
        })}
      </Svg>
    </View>
  );
}
