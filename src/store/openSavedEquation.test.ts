import { startStore } from '../../test/startStore';
import { selectCurrentEquation } from './equationSelectors';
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

test.each([
  ['CUCO3 → CUO + CO2', [1, 1, 1]],
  ['2Fe2O3 + 3O2 + 4SrCo3 → 4SrFeO3 + 6Co2', [2, 3, 4, 4, 6]],
  ['2CaOH2(s) + O2 → 2CaO(s) + 2H2O', [2, 1, 2, 2]],
  ['THF^+ + e^- → THF', [1, 1, 1]],
])('opens %s with its coefficients, though it is no longer read so', async (text, expected) => {
  const store = await startStore();

  store.dispatch(openSavedEquation({ inputText: text, balancedText: text }));

  const { species } = selectCurrentEquation(store.getState());
  expect(species.map(({ coefficient }) => coefficient)).toEqual(expected);
});
