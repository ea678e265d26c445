import { loadCatalog } from './loadCatalog';

const { elements } = loadCatalog();
const getElement = symbol => elements.find(element => element.symbol === symbol);
const listSymbols = predicate => elements.filter(predicate).map(element => element.symbol);
const sum = values => values.reduce((total, value) => total + value, 0);

test('the elements are numbered 1 to 118', () => {
  expect(elements.map(element => element.atomicNumber)).toEqual(
    Array.from({ length: 118 }, (_, index) => index + 1),
  );
});

test('each element has a cell of its own', () => {
  expect(new Set(elements.map(({ gridRow, gridCol }) => `${gridRow},${gridCol}`)).size).toBe(118);
});

test.each([
  ['H', { atomicMass: 1.008 }],
  ['O', { atomicMass: 15.999 }],
  [
    'F',
    {
      gridRow: 2,
      gridCol: 17,
      electronegativity: 3.98,
      electronAffinity: 328.2,
      ionizationEnergy: 1681,
    },
  ],
  ['N', { electronAffinity: null }],
  ['Ne', { densityValue: 0.8248, densityUnit: 'g/L' }],
  ['Ar', { densityValue: 1.633, densityUnit: 'g/L' }],
  ['Al', { name: 'Aluminium' }],
  ['Cu', { electronConfiguration: '[Ar] 3d10 4s1', oxidationStates: [1, 2], discoveryYear: null }],
  ['Y', { discoveryYear: 1794 }],
  ['Nd', { discoveryYear: 1885 }],
  ['Lu', { category: 'lanthanide', gridRow: 8, gridCol: 17 }],
  ['Hf', { gridRow: 6, gridCol: 4 }],
  ['Po', { category: 'post-transition' }],
  ['Lr', { category: 'actinide', gridRow: 9, gridCol: 17 }],
  ['Sg', { atomicMass: 269 }],
  ['Bh', { atomicMass: 270 }],
  ['Mt', { atomicMass: 277 }],
  ['Rg', { atomicMass: 282 }],
  ['Ts', { period: 7, group: 17, category: 'unknown' }],
  [
    'Og',
    { atomicMass: 294, hasStandardAtomicWeight: false, densityValue: null, stateAt25C: 'unknown' },
  ],
])('%s has %j', (symbol, expected) => {
  expect(getElement(symbol)).toMatchObject(expected);
});

test('bromine and mercury are the only liquids', () => {
  expect(listSymbols(element => element.stateAt25C === 'liquid')).toEqual(['Br', 'Hg']);
});

test('eleven elements are gases', () => {
  expect(listSymbols(element => element.stateAt25C === 'gas').join(' ')).toBe(
    'H He N O F Ne Cl Ar Kr Xe Rn',
  );
});

test('the shells of each element hold all of its electrons', () => {
  expect(listSymbols(element => sum(element.electronsPerShell) !== element.atomicNumber)).toEqual(
    [],
  );
});

test('the natural isotopes give the standard atomic weight', () => {
  const isInconsistent = ({ naturalIsotopes, atomicMass, hasStandardAtomicWeight }) => {
    const meanMassNumber =
      sum(naturalIsotopes.map(isotope => isotope.massNumber * isotope.abundancePercent)) / 100;
    return hasStandardAtomicWeight && Math.abs(meanMassNumber - atomicMass) > 0.2;
  };
  expect(listSymbols(isInconsistent)).toEqual([]);
});

test('a missing value is null and never zero', () => {
  const fields = [
    'electronegativity',
    'electronAffinity',
    'ionizationEnergy',
    'atomicRadiusPm',
    'densityValue',
  ];
  expect(
    listSymbols(element => fields.some(field => element[field] !== null && !(element[field] > 0))),
  ).toEqual([]);
});
