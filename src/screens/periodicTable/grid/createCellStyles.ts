import { type TextStyle, type ViewStyle } from 'react-native';
import { FONTS } from '../../theme';
import type { Size } from '../tableLayout';

/** The cell sizes from which each line of text is legible. */
const MIN_SIZE_FOR_NUMBER = 26;
const MIN_SIZE_FOR_VALUE = 40;
const MIN_SIZE_FOR_NAME = 56;
/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.56;

export interface CellStyles {
  /** The distance between neighboring cells. */
  pitch: Size;
  /** The width of a cell without its gap. */
  width: number;
  box: ViewStyle;
  symbol: TextStyle;
  /** Each of these is null when the cell is too small for it. */
  number: TextStyle | null;
  name: TextStyle | null;
  value: TextStyle | null;
}

/** Sizes and positions the text of a cell. A larger cell shows more lines. */
export function createCellStyles(pitch: Size): CellStyles {
  const size = Math.min(pitch.width, pitch.height);
  const gap = Math.min(4, size * 0.07);
  const width = pitch.width - gap;
  const height = pitch.height - gap;
  const hasNumber = size >= MIN_SIZE_FOR_NUMBER;
  const hasValue = size >= MIN_SIZE_FOR_VALUE;
  const hasName = size >= MIN_SIZE_FOR_NAME;

  /** A line whose vertical center is at centerFraction of the cell's height. */
  function createLine(fontFamily: string, fontSize: number, centerFraction: number): TextStyle {
    const lineHeight = fontSize * 1.25;
    const top = height * centerFraction - lineHeight / 2;
    return {
      position: 'absolute',
      left: 0,
      right: 0,
      textAlign: 'center',
      top,
      fontFamily,
      fontSize,
      lineHeight,
    };
  }

  function createSymbolLine(): TextStyle {
    if (hasName) {
      return createLine(FONTS.semiBold, size * 0.37, 0.42);
    }
    if (hasNumber) {
      return createLine(FONTS.semiBold, size * (hasValue ? 0.4 : 0.45), hasValue ? 0.5 : 0.64);
    }
    return createLine(FONTS.semiBold, size * 0.53, 0.5);
  }

  const captionSize = Math.max(8.5, size * 0.155);
  const numberCenter = (captionSize * 0.6 + size * 0.045) / height;
  const numberLine: TextStyle = {
    ...createLine(FONTS.regular, captionSize, numberCenter),
    left: size * 0.09,
    textAlign: 'left',
  };
  return {
    pitch,
    width,
    box: { position: 'absolute', width, height, borderRadius: size * 0.15 },
    symbol: createSymbolLine(),
    number: hasNumber ? numberLine : null,
    name: hasName ? createLine(FONTS.medium, captionSize, 0.68) : null,
    value: hasValue ? createLine(FONTS.regular, captionSize, hasName ? 0.85 : 0.83) : null,
  };
}

/** Reduces the font size of line as far as text needs to fit within width. */
export function fitLine(line: TextStyle, text: string, width: number): TextStyle {
  const fittingSize = width / (text.length * CHARACTER_WIDTH);
  return fittingSize < (line.fontSize ?? 0) ? { ...line, fontSize: fittingSize } : line;
}
