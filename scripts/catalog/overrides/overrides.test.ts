import { loadCatalog } from '../../../src/api/catalog/loadCatalog';
import { PROPERTY_CORRECTIONS } from './propertyCorrections';
import { readTeachingSubstances } from './readTeachingSubstances';

const { substances } = loadCatalog();

test('every property correction names a bundled substance', () => {
  const names = new Set(substances.map(substance => substance.name));
  expect([...PROPERTY_CORRECTIONS.keys()].filter(name => !names.has(name))).toEqual([]);
});

test('the bundled catalog starts with the teaching substances as listed', () => {
  const expected = [...readTeachingSubstances()].map(
    ([casNumber, { name, formula, synonyms }]) => ({
      casNumber,
      name,
      formula,
      synonyms,
    }),
  );
  expect(substances.slice(0, expected.length)).toMatchObject(expected);
});
