import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { suggestRereading } from './suggestRereading';

test('offers caesium for CS, which balances as typed', () => {
  expect(suggestRereading('CS(s) -> CS(g)', loadCatalog()).inputText).toBe('Cs(s) -> Cs(g)');
});

test.each(['CO + Cl2 -> COCl2', 'BaCO3 + TiO2 + ZrO2 -> BaTi0.9Zr0.1O3 + CO2'])(
  'offers no other spelling of %s',
  inputText => {
    expect(suggestRereading(inputText, loadCatalog())).toBeNull();
  },
);
