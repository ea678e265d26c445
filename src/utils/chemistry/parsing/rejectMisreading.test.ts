import {
  getBalancedText,
  getBalanceError,
  getSuggestedTexts,
} from '../../../../test/equationHelpers';

test.each([
  ['NaOH + HCI -> NaCI + H2O', 'NaOH + HCl -> NaCl + H2O'],
  ['Mg + HC1 -> MgC12 + H2', 'Mg + HCl -> MgCl2 + H2'],
  ['KC103 -> KC1 + O2', 'KClO3 -> KCl + O2'],
  ['Ag+ + CI- -> AgCI', 'Ag+ + Cl- -> AgCl'],
  ['CH3CI + NaOH -> CH3OH + NaCI', 'CH3Cl + NaOH -> CH3OH + NaCl'],
  ['AcOH + NaOH -> NaOAc + H2O', 'CH3COOH + NaOH -> NaC2H3O2 + H2O'],
  ['HAc -> H+ + Ac-', 'HC2H3O2 -> H+ + C2H3O2^-'],
  ['Ac2O + H2O -> AcOH', '(CH3CO)2O + H2O -> CH3COOH'],
  ['Pb(OAc)2 + KI -> PbI2 + KOAc', 'Pb(C2H3O2)2 + KI -> PbI2 + KC2H3O2'],
  ['PhBr + Mg -> PhMgBr', 'C6H5Br + Mg -> C6H5MgBr'],
  ['PPh3 + O2 -> Ph3PO', 'P(C6H5)3 + O2 -> (C6H5)3PO'],
  ['KHP + NaOH -> KNaP + H2O', 'KHC8H4O4 + NaOH -> KNaC8H4O4 + H2O'],
  ['CU + O2 -> CUO', 'Cu + O2 -> CuO'],
  ['SN + CUO -> SNO2 + CU', 'Sn + CuO -> SnO2 + Cu'],
  ['PB^2+ + I- -> PBI2', 'Pb^2+ + I- -> PbI2'],
  ['TsCl + H2O -> TsOH + HCl', 'C7H7SO2Cl + H2O -> C7H7SO2OH + HCl'],
  ['iPrOH + Na -> iPrONa + H2', '(CH3)2CHOH + Na -> (CH3)2CHONa + H2'],
  ['tBuOH + K -> tBuOK + H2', '(CH3)3COH + K -> (CH3)3COK + H2'],
  ['TfOH + KOH -> TfOK + H2O', 'CF3SO2OH + KOH -> CF3SO2OK + H2O'],
  ['Cu2+ + py -> Cu(py)4^2+', 'Cu2+ + C5H5N -> Cu(C5H5N)4^2+'],
  ['Fe2+ + phen -> Fe(phen)3^2+', 'Fe2+ + C12H8N2 -> Fe(C12H8N2)3^2+'],
  ['c-C6H12 + O2 -> CO2 + H2O', 'C6H12 + O2 -> CO2 + H2O'],
  ['H2O2(I) -> H2O(I) + O2', 'H2O2(l) -> H2O(l) + O2'],
  ['CaOH2 -> CaO + H2', 'Ca(OH)2 -> CaO + H2'],
  ['Al2SO43 -> Al2O3 + SO3', 'Al2(SO4)3 -> Al2O3 + SO3'],
  ['NH42SO4 -> NH3 + H2SO4', '(NH4)2SO4 -> NH3 + H2SO4'],
  ['Na2CO310H2O -> Na2CO3 + H2O', 'Na2CO3·10H2O -> Na2CO3 + H2O'],
  ['Na2Zno2 -> Na2O + ZnO', 'Na2ZnO2 -> Na2O + ZnO'],
])('%s is refused in favor of %s', (inputText, expected) => {
  expect(getSuggestedTexts(inputText)).toEqual([expected]);
});

test.each([
  ['H2 + CI2 -> HCI', 'mistyped_chlorine'],
  ['AcCl + H2O -> AcOH + HCl', 'group_abbreviation'],
])('the cause for %s is %s', (inputText, cause) => {
  expect(getBalanceError(inputText).cause).toBe(cause);
});

test.each([
  ['CI4 -> C + I2', 'CI4 → C + 2I2'],
  ['CU + HCL -> CUCL2 + H2', 'Cu + 2HCl → CuCl2 + H2'],
  ['NI3 -> N2 + I2', '2NI3 → N2 + 3I2'],
  ['C12H22O11 -> C + H2O', 'C12H22O11 → 12C + 11H2O'],
  ['Ph3 + o2 -> H3po4', 'PH3 + 2O2 → H3PO4'],
  ['Ac2O3 + HCl -> AcCl3 + H2O', 'Ac2O3 + 6HCl → 2AcCl3 + 3H2O'],
  ['CaC2 + N2 -> CaCN2 + C', 'CaC2 + N2 → CaCN2 + C'],
  ['{CaOH2} -> CaO + H2', '{CaOH2} → CaO + H2'],
])('%s is accepted as %s', (inputText, expected) => {
  expect(getBalancedText(inputText)).toBe(expected);
});
