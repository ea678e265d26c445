import { loadCatalog } from '../../../src/api/catalog/loadCatalog';
import { deriveFormulasFromName } from './deriveFormulasFromName';

const { elements } = loadCatalog();

test.each([
  ['Aluminium sulfate', 'Al2(SO4)3'],
  ['Copper(II) sulfate pentahydrate', 'CuSO4·5H2O'],
  ['Cadmium chloride hemipentahydrate', 'CdCl2·2.5H2O'],
  ['Mercury(I) chloride', 'Hg2Cl2'],
  ['Ferric nitrate', 'Fe(NO3)3'],
  ['Calcium dihydrogen phosphate', 'Ca(H2PO4)2'],
  ['Potassium hydrogen fluoride', 'KHF2'],
  ['Sodium acetate', 'CH3COONa'],
  ['Calcium acetate', 'Ca(CH3COO)2'],
  ['Ammonium tetrafluoroborate', 'NH4BF4'],
  ['Potassium ferrocyanide', 'K4[Fe(CN)6]'],
  ['Tungsten(VI) oxytetrachloride', 'WOCl4'],
  ['Trichlorosilane', 'SiHCl3'],
  ['Pentaborane(9)', 'B5H9'],
  ['Iron phosphide (Fe2P)', 'Fe2P'],
])('%s is %s', (name, formula) => {
  expect(deriveFormulasFromName(name, elements).definite).toBe(formula);
});

test.each([
  ['Iron chloride', 'FeCl3'],
  ['Iron(II,III) oxide', 'Fe3O4'],
  ['Nickel phosphide', 'Ni2P'],
  ['Chromium(III) potassium sulfate dodecahydrate', 'KCr(SO4)2·12H2O'],
])('%s is ambiguous, with %s as a candidate', (name, formula) => {
  expect(deriveFormulasFromName(name, elements)).toEqual({
    definite: null,
    candidates: expect.arrayContaining([formula]),
  });
});

test('an organic name gives no candidate', () => {
  expect(deriveFormulasFromName('Ethyl acetate', elements).candidates).toEqual([]);
});
