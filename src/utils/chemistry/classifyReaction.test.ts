import { loadCatalog } from '../../api/catalog/loadCatalog';
import { getBalanceSuccess } from '../../../test/equationHelpers';
import { classifyReaction } from './classifyReaction';

test.each([
  ['C2H5OH + O2 -> CO2 + H2O', 'combustion'],
  ['Fe + O2 -> Fe2O3', 'synthesis'],
  ['KClO3 -> KCl + O2', 'decomposition'],
  ['Na + H2O -> NaOH + H2', 'single_replacement'],
  ['Cl2 + KBr -> KCl + Br2', 'single_replacement'],
  ['Cu + Ag+ -> Cu2+ + Ag', 'single_replacement'],
  ['(NH4)2SO4 + BaCl2 -> NH4Cl + BaSO4', 'double_replacement'],
  ['H3PO4 + Ca(OH)2 -> Ca3(PO4)2 + H2O', 'neutralization'],
  ['CH3COOH + NaOH -> CH3COONa + H2O', 'neutralization'],
  ['H+ + OH- -> H2O', 'neutralization'],
  ['Cl2 + e- -> Cl-', 'half_reaction'],
  ['H2O(l) -> H2O(g)', null],
  ['NaCl -> Na+ + Cl-', null],
  ['CH4 + Cl2 -> CH3Cl + HCl', null],
  ['Fe2O3 + CO -> Fe + CO2', null],
  ['H2CO3 + Ca(OH)2 -> CaCO3 + H2O', 'neutralization'],
  ['Fe3+ + Cu -> Fe2+ + Cu2+', null],
  ['Cu + HNO3 -> Cu(NO3)2 + NO + H2O', null],
])('classifies %s as %s', (inputText, reactionType) => {
  expect(classifyReaction(getBalanceSuccess(inputText).equation, loadCatalog())).toBe(reactionType);
});
