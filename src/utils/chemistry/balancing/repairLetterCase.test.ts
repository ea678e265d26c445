import { getBalancedText, getBalanceError } from '../../../../test/equationHelpers';

test.each([
  ['CUCO3 -> CUO + CO2', 'CuCO3 → CuO + CO2'],
  ['SIO2 + HF -> SIF4 + H2O', 'SiO2 + 4HF → SiF4 + 2H2O'],
  ['PB(NO3)2 + KI -> PBI2 + KNO3', 'Pb(NO3)2 + 2KI → PbI2 + 2KNO3'],
  ['CO + HNO3 -> CO(NO3)2 + H2', 'Co + 2HNO3 → Co(NO3)2 + H2'],
  ['CO3O4 -> CO + O2', 'Co3O4 → 3Co + 2O2'],
  ['CUSO4 + NH3 -> [CU(NH3)4]SO4', 'CuSO4 + 4NH3 → [Cu(NH3)4]SO4'],
  ['[CO(NH3)6]^3+ + e- -> [CO(NH3)6]^2+', '[Co(NH3)6]^3+ + e^- → [Co(NH3)6]^2+'],
])('reads the capitals of %s as two-letter symbols', (inputText, expected) => {
  expect(getBalancedText(inputText)).toBe(expected);
});

test.each([
  ['AgNo3 + NaCl -> AgCl + NaNo3', 'AgNO3 + NaCl → AgCl + NaNO3'],
  ['H3Po4 + NaOH -> Na3Po4 + H2O', 'H3PO4 + 3NaOH → Na3PO4 + 3H2O'],
  ['Na2Co3 + FeCl3 -> Fe2(Co3)3 + NaCl', '3Na2CO3 + 2FeCl3 → Fe2(CO3)3 + 6NaCl'],
  ['Fe2O3 + O2 + SrCo3 -> SrFeO3 + Co2', '2Fe2O3 + O2 + 4SrCO3 → 4SrFeO3 + 4CO2'],
  ['[Ni(Nh3)6]^2+ -> Ni^2+ + Nh3', '[Ni(NH3)6]^2+ → Ni^2+ + 6NH3'],
])('reads the small letters of %s as symbols of their own', (inputText, expected) => {
  expect(getBalancedText(inputText)).toBe(expected);
});

test.each([
  'UO2 + 4HF → UF4 + 2H2O',
  'UO2 + 3C → UC + 2CO',
  'UO2CO3 → UO3 + CO2',
  'CO + Cl2 → COCl2',
  'Co + Cl2 → CoCl2',
  'Hf + O2 → HfO2',
  '2NO + O2 → 2NO2',
  'HO + CO → HOCO',
  'HO2 + NO → HO + NO2',
  'CS2 → CS + S',
  'Fe + 3Co → FeCo3',
  'Na2O + CoO → Na2CoO2',
  'Po + O2 → PoO2',
  '{CUCO3} → {CUO} + CO2',
])('keeps the letter case of %s', balancedText => {
  expect(getBalancedText(balancedText)).toBe(balancedText);
});

test('questions a recased formula as it would a typed one', () => {
  expect(getBalanceError('NoD -> NoD(g)').cause).toBe('acronym');
});
