import { loadCatalog } from '../../../src/api/catalog/loadCatalog';
import { createCrcRow, createIdentity } from '../createTestRows';
import { resolveFormula } from './resolveFormula';

function resolve(rows) {
  const resolution = resolveFormula({ casNumber: '0-00-0', ...rows }, loadCatalog());
  return 'formula' in resolution ? resolution.formula.formula : resolution.dropReason;
}

function createInorganicRows(name, molarMass) {
  return {
    crcInorganic: createCrcRow(name, { densityGPerCm3: 5 }),
    molarVolume: { phase: 'solid', cm3PerMol: molarMass / 5 },
  };
}

test("the handbook's molar mass overrules a wrong structure", () => {
  const identity = createIdentity('Fe3H8O4', 'O.O.O.O.[Fe].[Fe].[Fe]', ['magnetite']);
  expect(resolve({ ...createInorganicRows('Iron(II,III) oxide', 231.533), identity })).toBe(
    'Fe3O4',
  );
});

test('the molar mass selects a multiple of the empirical formula', () => {
  expect(resolve(createInorganicRows('Selenium chloride', 228.83))).toBe('Se2Cl2');
});

test('a name that contradicts the molar mass is dropped', () => {
  expect(resolve(createInorganicRows('Manganese(III) hydroxide', 87.94))).toMatch(/molar mass/);
});

test('hydrogen that the structure omits on silicon is restored', () => {
  const identity = createIdentity('C4H10Si', 'CC[Si]CC', ['diethylsilane']);
  expect(resolve({ identity })).toBe('C4H12Si');
});

test("an organic hydrate's water is written apart", () => {
  const identity = createIdentity('C3H10O4', 'C(C(CO)O)O.O', ['glycerol monohydrate']);
  expect(resolve({ identity })).toBe('C3H8O3·H2O');
});

test('a salt drawn as a metal atom beside its acid is dropped', () => {
  const identity = createIdentity('C3H6NaO2', 'CCC(=O)O.[Na]', ['sodium propanoate']);
  expect(resolve({ identity })).toMatch(/uncharged atom/);
});
