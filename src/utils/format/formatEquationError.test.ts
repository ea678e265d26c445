import { getBalanceError } from '../../../test/equationHelpers';
import { formatEquationError } from './formatEquationError';

const getMessage = inputText => formatEquationError(getBalanceError(inputText));

test.each([
  ['NaCXx -> Na', "Unknown element 'Xx' at position 4"],
  ['Ca(OH2 -> CaO + H2O', 'Unmatched parenthesis'],
  ['H2 + O2', 'Missing arrow'],
  ['H2 -> O2', 'This equation cannot be balanced'],
  ['C + O2 -> CO + CO2', 'Several independent balances exist; split into separate reactions'],
  ['Na + O2 -> Na2O + S', 'A species does not take part; check the formulas'],
  ['CH4 + O2 -> CO2 + H₂0', 'There is a zero at position 21'],
])('titles the error of %s', (inputText, title) => {
  expect(getMessage(inputText).title).toBe(title);
});

test.each([
  ['Ca(OH2 -> CaO + H2O', 'The “(” at position 3 is never closed.'],
  ['NaCl + O2 -> H2O', 'Na and Cl appear only in the reactants.'],
  ['O2 -> SO3', 'S appears only in the products.'],
  ['Fe^2+ -> Fe^3+', 'When the atoms balance, the charge differs between the sides.'],
  ['KClO3 + N2 -> KCl + O2', 'It balances only without N₂.'],
  ['Cu^2+ -> Cu + e', 'It balances only with e⁻ on the other side of the arrow.'],
  ['H2O2 + MnO2 -> H2O + O2 + MnO2', 'MnO₂ is on both sides, so any amount would balance.'],
])('explains the error of %s', (inputText, explanation) => {
  expect(getMessage(inputText).explanation).toBe(explanation);
});
