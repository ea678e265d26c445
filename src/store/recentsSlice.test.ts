import { createCombustionTexts } from '../../test/createStoredFavorites';
import { startStore } from '../../test/startStore';
import { submitEquation } from './equationThunks';
import { selectRecentEquations } from './recentsSlice';

async function getRecentsAfterSubmitting(inputTexts: string[]) {
  const store = await startStore();
  inputTexts.forEach(inputText => store.dispatch(submitEquation(inputText)));
  return selectRecentEquations(store.getState()).map(({ inputText }) => inputText);
}

beforeEach(() => jest.useFakeTimers());

test('keeps the last 20 equations, newest first', async () => {
  const inputTexts = Array.from(
    { length: 25 },
    (_, index) => createCombustionTexts(index + 2).inputText,
  );

  expect(await getRecentsAfterSubmitting(inputTexts)).toEqual(inputTexts.slice(5).reverse());
});

test('a repeated equation moves to the front, as it was last typed', async () => {
  const inputTexts = ['H2 + O2 -> H2O', 'N2 + H2 -> NH3', 'H2+O2=H2O'];

  expect(await getRecentsAfterSubmitting(inputTexts)).toEqual(['H2+O2=H2O', 'N2 + H2 -> NH3']);
});

test('a rejected equation is not kept', async () => {
  expect(await getRecentsAfterSubmitting(['Xq + O2 -> XqO'])).toEqual([]);
});
