import {
  getBalancedText,
  getBalanceError,
  getBalanceSuccess,
  getSuggestedTexts,
} from '../../../../test/equationHelpers';

describe('letter case', () => {
  test.each([
    ['cuso4 + naoh -> cu(oh)2 + na2so4', 'CuSO4 + 2NaOH → Cu(OH)2 + Na2SO4'],
    ['no + o2 -> no2', '2NO + O2 → 2NO2'],
    ['ca2+ + co32- -> caco3', 'Ca^2+ + CO3^2- → CaCO3'],
    ['cuso4.5h2o -> cuso4 + h2o', 'CuSO4·5H2O → CuSO4 + 5H2O'],
  ])('prefers known substances in %s', (inputText, balancedText) => {
    expect(getBalancedText(inputText)).toBe(balancedText);
  });

  test('keeps a term whose capitals were deliberate', () => {
    expect(getBalancedText('CO + cl2 -> COCl2')).toBe('CO + Cl2 → COCl2');
  });

  test.each([
    ['nC2H4 -> (C2H4)n', 'variable_count'],
    ['CuSO4·nH2O -> CuSO4 + nH2O', 'variable_count'],
    ['NaCl(cr) -> Na(cr) + Cl2', 'unknown_state'],
    ['hydrogen + oxygen -> watter', 'unknown_name'],
  ])('does not recase %s into other elements', (inputText, cause) => {
    expect(getBalanceError(inputText).cause).toBe(cause);
  });

  test('blames the term that has no reading, not the first in lower case', () => {
    expect(getBalanceError('h2 + xq -> h2o').subjects).toEqual(['xq']);
  });
});

describe('names', () => {
  test.each([
    ['tin + oxygen -> tin(IV) oxide', 'Sn + O2 → SnO2'],
    ['sodium + chlorine -> salt', '2Na + Cl2 → 2NaCl'],
    ['2 hydrogen(g) + oxygen(g) -> water(l)', '2H2(g) + O2(g) → 2H2O(l)'],
    ['zinc + hydrochloric acid -> ZnCl2 + H2', 'Zn + 2HCl(aq) → ZnCl2 + H2'],
    ['vinegar + lye -> sodium acetate + water', 'CH3COOH(aq) + NaOH → CH3COONa + H2O'],
    ['ice -> steam', 'H2O(s) → H2O(g)'],
    ['dry ice -> CO2(g)', 'CO2(s) → CO2(g)'],
    ['lead + iodine -> lead iodide', 'Pb + I2 → PbI2'],
  ])('reads %s', (inputText, balancedText) => {
    expect(getBalancedText(inputText)).toBe(balancedText);
  });

  test('does not take a locant for a coefficient', () => {
    expect(getBalanceSuccess('2-propanol + O2 -> CO2 + H2O').coefficientCheck).toBeNull();
  });

  test('offers each oxidation state that a salt name could have', () => {
    expect(getSuggestedTexts('Fe + O2 -> iron oxide')).toEqual([
      'Fe + O2 -> iron(II) oxide',
      'Fe + O2 -> iron(III) oxide',
    ]);
  });
});

test.each(['- >', '= >', '->>', '<-->', '=='])('reads %s as an arrow', arrow => {
  expect(getBalancedText(`N2 + H2 ${arrow} NH3`)).toBe('N2 + 3H2 → 2NH3');
});

describe('dashes before the arrow', () => {
  test.each(['Ba^2+ + SO4^2->BaSO4', 'Ba^2+ + SO4^2-->BaSO4', 'Ba++ + SO4--->BaSO4'])(
    'finds the charge in %s',
    inputText => {
      expect(getBalancedText(inputText)).toBe('Ba^2+ + SO4^2- → BaSO4');
    },
  );

  test('completes a skeleton with the anion, not with a neutral formula', () => {
    expect(getSuggestedTexts('Fe2+ + MnO4-->Mn2+ + Fe3+')[0]).toContain('MnO4^-');
  });
});

describe('a number before a dotted formula', () => {
  test('is ambiguous in oxide notation', () => {
    expect(getSuggestedTexts('CaO + SiO2 -> 2CaO·SiO2')).toEqual([
      'CaO + SiO2 -> (CaO)2·SiO2',
      'CaO + SiO2 -> CaO·SiO2',
    ]);
  });

  test('is a coefficient before a hydrate', () => {
    expect(getBalancedText('3CuSO4·5H2O -> CuSO4 + H2O')).toBe('CuSO4·5H2O → CuSO4 + 5H2O');
  });
});

describe('limits', () => {
  test.each([
    [`${'H + '.repeat(12)}H -> H2`, 'too_many_species'],
    [`H2 + O2 -> H2O${' '.repeat(2000)}`, 'equation_too_long'],
    ['C999999937 + H999999929 + O999999893 -> CHO', 'number_too_large'],
  ])('rejects input %#', (inputText, cause) => {
    expect(getBalanceError(inputText)).toMatchObject({ kind: 'limit_exceeded', cause });
  });
});
