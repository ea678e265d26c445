import { memo, useMemo, type ReactElement } from 'react';
import type { Element } from '../../../utils/catalog/types';
import { getEmphasis } from '../coloring/emphasis';
import type { Cell } from '../coloring/types';
import { createCellStyles } from './createCellStyles';
import { ElementCell } from './ElementCell';
import { SeriesMarkers } from './SeriesMarkers';

interface ElementGridProps {
  cells: Cell[];
  cellWidth: number;
  cellHeight: number;
  /** All other elements are dimmed. Null dims none. */
  highlightedElements: Element[] | null;
  onSelect: (element: Element) => void;
}

export const ElementGrid = memo(function ElementGrid({
  cells,
  cellWidth,
  cellHeight,
  highlightedElements,
  onSelect,
}: ElementGridProps): ReactElement {
  const cellStyles = useMemo(
    () => createCellStyles({ width: cellWidth, height: cellHeight }),
    [cellWidth, cellHeight],
  );

  return (
    <>
      {cells.map(cell => (
        <ElementCell
          key={cell.element.atomicNumber}
          cell={cell}
          cellStyles={cellStyles}
          emphasis={getEmphasis(highlightedElements?.includes(cell.element))}
          onSelect={onSelect}
        />
      ))}
      <SeriesMarkers cellStyles={cellStyles} />
    </>
  );
});
