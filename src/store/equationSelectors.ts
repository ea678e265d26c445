import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { loadCatalog } from '../api/catalog/loadCatalog';
import { balanceEquation } from '../utils/chemistry';
import { selectCurrentEquationTexts, selectSubmittedText } from './equationSlice';

/** The submitted and the current equation are usually the same text, and differ after an error. */
export const getBalanceResult = lruMemoize(
  (inputText: string) => balanceEquation(inputText, loadCatalog()),
  { maxSize: 2 },
);

/** The result or error for the text in the Balance field; null until that text is submitted. */
export const selectBalanceResult = createSelector(selectSubmittedText, inputText =>
  inputText === null ? null : getBalanceResult(inputText),
);

export const selectCurrentEquation = createSelector(selectCurrentEquationTexts, texts => {
  const result = texts && getBalanceResult(texts.inputText);
  return result?.ok ? result.equation : null;
});
