import { loadCatalog } from '../api/catalog/loadCatalog';
import { appendFormula } from '../utils/catalog/appendFormula';
import type { Substance } from '../utils/catalog/types';
import type { ParsedFormula } from '../utils/chemistry/types';
import { draftChanged, selectDraftText } from './equationSlice';
import { isomerChosen } from './isomerChoicesSlice';
import type { AppThunk } from './types';

/** Adds formula to the Balance field, where it stands for substance and not for an isomer. */
export function addToEquation(formula: ParsedFormula, substance: Substance | null): AppThunk {
  return (dispatch, getState) => {
    const draftText = selectDraftText(getState());
    dispatch(draftChanged(appendFormula(draftText, formula.formula, loadCatalog())));
    if (substance) {
      dispatch(isomerChosen({ species: formula, substanceId: substance.id }));
    }
  };
}
