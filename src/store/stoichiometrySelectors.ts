import { createSelector } from '@reduxjs/toolkit';
import {
  readCustomConditions,
  type ConditionsResult,
} from '../utils/chemistry/stoichiometry/form/readCustomConditions';
import type { RowError } from '../utils/chemistry/stoichiometry/form/readRow';
import { isFilled } from '../utils/chemistry/stoichiometry/form/rowEntry';
import {
  solveForm,
  type FormError,
  type FormResult,
  type Solution,
} from '../utils/chemistry/stoichiometry/form/solveForm';
import { GAS_PRESETS } from '../utils/chemistry/stoichiometry/gasConditions';
import { selectCurrentEquation } from './equationSelectors';
import { selectDefaultGasConditions } from './settingsSlice';
import { selectSpeciesIdentities } from './speciesIdentity';
import {
  selectCustomConditions,
  selectExpectedYield,
  selectIsCalculationRequested,
  selectIsLimitingMode,
  selectRowEntries,
  type ConditionsChoice,
} from './stoichiometrySlice';
import type { RootState } from './types';

const NO_ROW_ERRORS: RowError[] = [];

export function selectConditionsChoice(state: RootState): ConditionsChoice {
  return state.stoichiometry.conditionsChoice ?? selectDefaultGasConditions(state);
}

export const selectConditionsResult = createSelector(
  [selectConditionsChoice, selectCustomConditions],
  (choice, customConditions): ConditionsResult =>
    choice === 'custom'
      ? readCustomConditions(customConditions)
      : { ok: true, conditions: GAS_PRESETS[choice] },
);

const selectSolvedForm = createSelector(
  [
    selectCurrentEquation,
    selectSpeciesIdentities,
    selectRowEntries,
    selectConditionsResult,
    selectExpectedYield,
    selectIsLimitingMode,
  ],
  (equation, identities, entries, conditionsResult, expectedYield, isLimitingMode) => {
    const rows = (equation?.species ?? []).map((species, index) => ({
      species,
      substance: identities[index].substance,
      entry: entries[index],
    }));
    return solveForm({ rows, conditionsResult, expectedYield, isLimitingMode });
  },
);

/** Null while the user is typing, so that a keystroke neither solves nor re-renders other rows. */
function selectFormResult(state: RootState): FormResult | null {
  return selectIsCalculationRequested(state) ? selectSolvedForm(state) : null;
}

export function selectSolution(state: RootState): Solution | null {
  const result = selectFormResult(state);
  return result?.ok ? result.solution : null;
}

export function selectFormError(state: RootState): FormError | null {
  const result = selectFormResult(state);
  return result && !result.ok ? result.error : null;
}

export function selectRowErrors(state: RootState, rowIndex: number): RowError[] {
  const error = selectFormError(state);
  return error?.kind === 'invalid_rows' ? error.errorsByRow[rowIndex] : NO_ROW_ERRORS;
}

export const selectHasEntries = createSelector(
  [selectRowEntries, selectExpectedYield],
  (entries, expectedYield) =>
    isFilled(expectedYield) || entries.some(({ fields }) => Object.values(fields).some(isFilled)),
);
