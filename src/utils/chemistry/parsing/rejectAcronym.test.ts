import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { getBalancedText, getBalanceError } from '../../../../test/equationHelpers';
import { findFormulaReadings } from './parseFormula';

test.each([
  ['NAD+ + H+ + e- -> NADH', 'NAD'],
  ['nadh + o2 -> nad+ + h2o', 'nadh'],
  ['NADP+ + H2 -> NADPH + H+', 'NADP'],
  ['FAD + H2 -> FADH2', 'FAD'],
  ['UTP + H2O -> UDP + H3PO4', 'UTP'],
  ['utp + h2o -> udp + h3po4', 'utp'],
  ['Ca2+ + EDTA4- -> CaEDTA2-', 'EDTA'],
  ['BH3·THF -> B2H6 + THF', 'THF'],
  ['Hb + O2 -> HbO2', 'Hb'],
])('refuses %s, naming %s', (inputText, acronym) => {
  expect(getBalanceError(inputText)).toMatchObject({ cause: 'acronym', subjects: [acronym] });
});

test.each([
  ['ATP + H2O -> ADP + H3PO4', 'C10H16N5O13P3 + H2O → C10H15N5O10P2 + H3PO4'],
  ['THF + O2 -> CO2 + H2O', '2C4H8O + 11O2 → 8CO2 + 8H2O'],
  ['NBS + C6H6 -> C6H5Br + C4H5NO2', 'C4H4BrNO2 + C6H6 → C6H5Br + C4H5NO2'],
])('reads the acronyms of %s as catalog names', (inputText, expected) => {
  expect(getBalancedText(inputText)).toBe(expected);
});

test.each(['H2O + D2O → 2HDO', 'DCN + KOD → KCN + D2O', '2Na + D2 → 2NaD', 'HT + O → HTO'])(
  'reads D and T as isotopes in %s',
  balancedText => {
    expect(getBalancedText(balancedText)).toBe(balancedText);
  },
);

test.each([
  ['cfcl3 + hf -> cf2cl2 + hcl', 'CFCl3 + HF → CF2Cl2 + HCl'],
  ['CDS + O2 -> CDO + SO2', '2CdS + 3O2 → 2CdO + 2SO2'],
])('finds no acronym in %s', (inputText, expected) => {
  expect(getBalancedText(inputText)).toBe(expected);
});

test.each(['NAD+', 'NADH', 'nadph', 'DTT', 'PVC', 'DNA', 'HATU', 'HOBt', 'Pd(PPh3)4', 'gasoline'])(
  'gives no molar mass for the letters of %s',
  text => {
    expect(findFormulaReadings(text, loadCatalog())).toEqual([]);
  },
);
