import {
  getBalancedText,
  getBalanceError,
  getSuggestedTexts,
} from '../../../../test/equationHelpers';

test.each([
  ['sulphate ions + barium ions -> barium sulfate', 'SO4^2- + Ba^2+ → BaSO4'],
  ['Ammonium + hydroxide -> ammonia + water', 'NH4^+ + OH^- → NH3 + H2O'],
  ['iron(II) ion -> iron (iii) + electron', 'Fe^2+ → Fe^3+ + e^-'],
  ['hydrogen carbonate(aq) + hydrogen ion -> CO2 + H2O', 'HCO3^-(aq) + H^+ → CO2 + H2O'],
  ['mercury(I) ion + chloride -> Hg2Cl2', 'Hg2^2+ + 2Cl^- → Hg2Cl2'],
])('reads %s', (inputText, expected) => {
  expect(getBalancedText(inputText)).toBe(expected);
});

test('offers each usual charge of a metal ion without a numeral', () => {
  expect(getSuggestedTexts('copper ion + e- -> Cu')).toEqual([
    'Cu^+ + e- -> Cu',
    'Cu^2+ + e- -> Cu',
  ]);
});

test('does not read nitrate(III), which is nitrite, as nitrate', () => {
  expect(getBalanceError('nitrate(III) + H+ -> HNO3').kind).toBe('unknown_element');
});
