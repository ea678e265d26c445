import { memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import type { Element } from '../../../utils/catalog/types';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme';
import { applyEmphasis, type Emphasis } from '../coloring/emphasis';
import type { Cell } from '../coloring/types';
import { getRowOffset } from '../tableLayout';
import { fitLine, type CellStyles } from './createCellStyles';

interface ElementCellProps {
  cell: Cell;
  cellStyles: CellStyles;
  emphasis: Emphasis;
  onSelect: (element: Element) => void;
}

export const ElementCell = memo(function ElementCell({
  cell,
  cellStyles,
  emphasis,
  onSelect,
}: ElementCellProps): ReactElement {
  const { element } = cell;
  const { pitch, box } = cellStyles;
  const { boxStyle, color } = applyEmphasis(cell, emphasis, useColors());
  const left = (element.gridCol - 1) * pitch.width;
  const top = getRowOffset(element.gridRow) * pitch.height;

  function renderLine(line: TextStyle | null, text: string): ReactElement | null {
    return (
      line && (
        <AppText
          allowFontScaling={false}
          style={[fitLine(line, text, cellStyles.width), { color }]}
        >
          {text}
        </AppText>
      )
    );
  }

  // The lines are in the order of the label, so that voice control can match the visible text.
  return (
    <Touchable
      label={`${element.name}, ${element.symbol}, ${element.atomicNumber}, ${cell.description}`}
      accessibilityHint={emphasis === 'highlighted' ? 'Highlighted' : undefined}
      onPress={() => onSelect(element)}
      style={[box, { left, top }, boxStyle]}
    >
      {renderLine(cellStyles.name, element.name)}
      {renderLine(cellStyles.symbol, element.symbol)}
      {renderLine(cellStyles.number, String(element.atomicNumber))}
      {renderLine(cellStyles.value, cell.valueText)}
    </Touchable>
  );
});
