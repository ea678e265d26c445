import { startStore } from '../../test/startStore';
import { selectCurrentEquationTexts } from './equationSlice';
import { openSavedEquation } from './openSavedEquation';

const BALANCED_TEXT = '2H2(g) + O2(g) → 2H2O(l)';

beforeEach(() => jest.useFakeTimers());

test('opens the equation as it was typed', async () => {
  const store = await startStore();
  const texts = { inputText: 'H2(g)+O2(g)=H2O(l)', balancedText: BALANCED_TEXT };

  store.dispatch(openSavedEquation(texts));

  expect(selectCurrentEquationTexts(store.getState())).toEqual(texts);
});

test.each([
  ['is rejected', 'Xq + O2 -> XqO'],
  ['gives other coefficients', 'H2(g) + O2(g) -> H2O2(l)'],
  ['gives other state labels', 'H2 + O2 -> H2O'],
])('opens balancedText when inputText now %s', async (_name, inputText) => {
  const store = await startStore();

  store.dispatch(openSavedEquation({ inputText, balancedText: BALANCED_TEXT }));

  expect(selectCurrentEquationTexts(store.getState())).toEqual({
    inputText: BALANCED_TEXT,
    balancedText: BALANCED_TEXT,
  });
});
