import { loadCatalog } from '../../../src/api/catalog/loadCatalog';
import { createCrcRow } from '../createTestRows';
import { analyzeFormula } from '../formulas/analyzeFormula';
import { getPhysicalProperties } from './getPhysicalProperties';

const catalog = loadCatalog();

function getProperties(formula, rows, correction = {}) {
  const record = { casNumber: '0-00-0', ...rows };
  return getPhysicalProperties(
    record,
    analyzeFormula(formula, catalog),
    correction,
    catalog.elements,
  );
}

const createOrganicRows = values => ({ crcOrganic: createCrcRow('', values) });
const createReading = meltingPointC => ({ meltingPointC, boilingPointC: null });

describe('temperatures', () => {
  test('a value that one other source confirms is kept, with its source', () => {
    const rows = {
      ...createOrganicRows({ meltingPointC: 80 }),
      openNotebook: createReading(82),
      wikidata: createReading(176),
    };
    expect(getProperties('C10H8', rows)).toMatchObject({
      meltingPointC: 80,
      sources: { meltingPoint: 'crc-organic' },
    });
  });

  test('two sources that contradict the handbook remove its value and do not replace it', () => {
    const rows = {
      ...createOrganicRows({ meltingPointC: 80 }),
      openNotebook: createReading(120),
      wikidata: createReading(120),
    };
    expect(getProperties('C10H8', rows)).toMatchObject({
      meltingPointC: null,
      stateAt25C: 'solid',
    });
  });

  test('a blank melting point in the inorganic table stays blank', () => {
    const rows = { crcInorganic: createCrcRow(''), wikidata: createReading(110) };
    expect(getProperties('CuSO4', rows).meltingPointC).toBeNull();
  });

  test('a boiling point far too low for the molecule does not make it a gas', () => {
    const rows = createOrganicRows({ boilingPointC: -149 });
    expect(getProperties('C9H21ClO3Si', rows)).toMatchObject({
      boilingPointC: null,
      stateAt25C: 'unknown',
    });
  });

  test('a melting point above the boiling point removes both', () => {
    const rows = createOrganicRows({ meltingPointC: 238, boilingPointC: 175 });
    expect(getProperties('C10H16', rows)).toMatchObject({
      meltingPointC: null,
      boilingPointC: null,
    });
  });
});

describe('state', () => {
  test.each([
    ['C3H6O', 'unknown'],
    ['C11H22', 'liquid'],
  ])('%s with only a low melting point is %s', (formula, state) => {
    expect(getProperties(formula, { openNotebook: createReading(-50) }).stateAt25C).toBe(state);
  });

  test('a salt without any value is solid', () => {
    expect(getProperties('Fe(NO3)3', {}).stateAt25C).toBe('solid');
  });
});

describe('density', () => {
  test("a gas has the ideal-gas value in place of its liquid's", () => {
    const rows = createOrganicRows({ boilingPointC: -0.5, densityGPerCm3: 0.573 });
    expect(getProperties('C4H10', rows)).toMatchObject({ densityValue: 2.376, densityUnit: 'g/L' });
  });

  test('a misprinted organic density is removed', () => {
    const rows = createOrganicRows({ meltingPointC: 42, densityGPerCm3: 1.989 });
    expect(getProperties('C14H10O3', rows).densityValue).toBeNull();
  });
});

test('a correction replaces a melting point with decomposition', () => {
  const rows = { crcInorganic: createCrcRow('', { meltingPointC: 527 }) };
  const properties = getProperties('NaHCO3', rows, {
    meltingPointSource: null,
    decomposesOn: 'melting',
  });
  expect(properties).toMatchObject({
    meltingPointC: null,
    decomposesOn: 'melting',
    stateAt25C: 'solid',
  });
});
