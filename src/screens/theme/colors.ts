import type { ElementCategory, PhysicalState } from '../../utils/catalog/types';

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F4F6F7',
  surface: '#FFFFFF',
  surfaceMuted: '#E8ECEF',
  border: '#DFE4E8',
  text: '#101A22',
  textSecondary: '#56636E',
  accent: '#08756A',
  onAccent: '#FFFFFF',
  accentSurface: '#D9F2EE',
  resultSurface: '#0B2F35',
  resultControl: '#234449',
  resultText: '#FFFFFF',
  resultAccent: '#5FE3CF',
  onResultAccent: '#06282B',
  resultSecondary: '#A9C4C9',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorSurface: '#FDE9E7',
  warning: '#9A5200',
  warningSurface: '#FFEBCB',
  star: '#FFC94D',
  backdrop: 'rgba(6, 14, 19, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0C1217',
  surface: '#161F26',
  surfaceMuted: '#222D36',
  border: '#2A3640',
  text: '#EDF2F5',
  textSecondary: '#9BAAB6',
  accent: '#5FE3CF',
  onAccent: '#06282B',
  accentSurface: '#123A39',
  resultSurface: '#10393F',
  resultControl: '#284D52',
  resultText: '#FFFFFF',
  resultAccent: '#5FE3CF',
  onResultAccent: '#06282B',
  resultSecondary: '#A9C4C9',
  error: '#FF9C92',
  onError: '#3A1B1A',
  errorSurface: '#3A1B1A',
  warning: '#FFC266',
  warningSurface: '#3D2C10',
  star: '#FFC94D',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const CATEGORY_COLORS: Record<ColorScheme, Record<ElementCategory, string>> = {
  light: {
    alkali: '#FFD5CC',
    'alkaline-earth': '#FFE3B8',
    transition: '#D3E3FF',
    'post-transition': '#CDEDF2',
    metalloid: '#D2F0D9',
    nonmetal: '#EAF3B9',
    halogen: '#FFF0A8',
    'noble-gas': '#E5D9FF',
    lanthanide: '#FFD9EE',
    actinide: '#F0DCCF',
    unknown: '#E3E6EA',
  },
  dark: {
    alkali: '#6B2A22',
    'alkaline-earth': '#66431A',
    transition: '#22406E',
    'post-transition': '#1B4F59',
    metalloid: '#1F5536',
    nonmetal: '#49541A',
    halogen: '#5F5212',
    'noble-gas': '#46327A',
    lanthanide: '#6A2750',
    actinide: '#573A2B',
    unknown: '#39424C',
  },
};

export const STATE_COLORS: Record<ColorScheme, Record<PhysicalState, string>> = {
  light: {
    solid: '#FFE3B8',
    liquid: '#D3E3FF',
    gas: '#E5D9FF',
    aqueous: '#CDEDF2',
    unknown: '#E3E6EA',
  },
  dark: {
    solid: '#66431A',
    liquid: '#22406E',
    gas: '#46327A',
    aqueous: '#1B4F59',
    unknown: '#39424C',
  },
};

/** Low to high, the same in both schemes. */
export const HEAT_SCALE_COLORS = ['#FFF7D6', '#FDD07A', '#F38954', '#C93E5A', '#6E1E69'];

/** Chart series, each with 3:1 contrast against the surface color. */
export const CHART_COLORS: Record<ColorScheme, string[]> = {
  light: ['#0E8577', '#D9732B', '#6B5FD8', '#C93E5A', '#2F7FD1', '#7D8B1E', '#8A6248', '#6B7883'],
  dark: ['#5FE3CF', '#FFA866', '#A89FFF', '#FF8FA5', '#7DB9FF', '#CBD96B', '#D4AC90', '#9BAAB6'],
};
