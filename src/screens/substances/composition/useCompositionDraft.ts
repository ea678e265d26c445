import { useCallback, useState, type Dispatch, type SetStateAction } from 'react';
import type {
  ComponentDraft,
  CompositionDraft,
} from '../../../utils/chemistry/composition/readCompositionForm';

const MIN_ROW_COUNT = 2;

export function createRow(elementText = '', amountText = ''): ComponentDraft {
  return { elementText, amountText };
}

export const BLANK_DRAFT: CompositionDraft = {
  unit: '%',
  rows: [createRow(), createRow(), createRow()],
  molarMassText: '',
};

interface CompositionDraftControls {
  draft: CompositionDraft;
  setDraft: Dispatch<SetStateAction<CompositionDraft>>;
  /** An index one past the last row appends. */
  setRow: (rowIndex: number, row: ComponentDraft) => void;
  removeRow: (rowIndex: number) => void;
}

export function useCompositionDraft(): CompositionDraftControls {
  const [draft, setDraft] = useState(BLANK_DRAFT);
  const setRow = useCallback((rowIndex: number, row: ComponentDraft) => {
    setDraft(previous => {
      const rows = [...previous.rows];
      rows[rowIndex] = row;
      return { ...previous, rows };
    });
  }, []);
  const removeRow = useCallback((rowIndex: number) => {
    setDraft(previous => {
      const rows = previous.rows.filter((_, index) => index !== rowIndex);
      return { ...previous, rows: rows.length < MIN_ROW_COUNT ? [...rows, createRow()] : rows };
    });
  }, []);
  return { draft, setDraft, setRow, removeRow };
}
