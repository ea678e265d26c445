import { loadCatalog } from '../../api/catalog/loadCatalog';
import { appendFormula } from './appendFormula';

test.each([
  ['', 'H2O'],
  ['  ', 'H2O'],
  ['CO2', 'CO2 + H2O'],
  ['CO2 + ', 'CO2 + H2O'],
  ['CO2+', 'CO2+ H2O'],
  ['Na+', 'Na+ + H2O'],
  ['NH4+', 'NH4+ + H2O'],
  ['Fe^3+', 'Fe^3+ + H2O'],
  ['H2 + O2 ->', 'H2 + O2 -> H2O'],
  ['H2 + O2 = ', 'H2 + O2 = H2O'],
  ['CH4 + O2 → CO2', 'CH4 + O2 → CO2 + H2O'],
])('"%s" becomes "%s"', (equationText, expected) => {
  expect(appendFormula(equationText, 'H2O', loadCatalog())).toBe(expected);
});
