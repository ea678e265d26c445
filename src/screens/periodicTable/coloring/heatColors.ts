import { HEAT_SCALE_COLORS } from '../../theme';

export interface CellColors {
  backgroundColor: string;
  textColor: string;
}

/** At this relative luminance, black and white text have the same contrast: 4.58 to 1. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

const STOP_CHANNELS = HEAT_SCALE_COLORS.map(color =>
  [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16)),
);

/** As defined by WCAG 2, for sRGB channels from 0 to 255. */
function getRelativeLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The colors at fraction, from 0 to 1, of the heat scale. */
export function getHeatColors(fraction: number): CellColors {
  const position = fraction * (STOP_CHANNELS.length - 1);
  const lowerStop = STOP_CHANNELS[Math.floor(position)];
  const upperStop = STOP_CHANNELS[Math.ceil(position)];
  const channels = lowerStop.map((channel, index) =>
    Math.round(channel + (upperStop[index] - channel) * (position % 1)),
  );
  return {
    backgroundColor: `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`,
    textColor: getRelativeLuminance(channels) > EQUAL_CONTRAST_LUMINANCE ? '#000000' : '#FFFFFF',
  };
}
