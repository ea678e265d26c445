import { getHillFormula, parseFormula } from '../../utils/chemistry';
import { loadCatalog } from './loadCatalog';

const catalog = loadCatalog();
const { substances } = catalog;

function listNames(predicate) {
  return substances.filter(predicate).map(substance => substance.name);
}

function listDuplicates(values) {
  const seenValues = new Set();
  return values.filter(value => seenValues.has(value) || !seenValues.add(value));
}

test('the catalog has at least 17,000 substances', () => {
  expect(substances.length).toBeGreaterThanOrEqual(17_000);
});

test('every formula parses to a neutral species with the listed molar mass', () => {
  const isInvalid = ({ formula, molarMass }) => {
    const result = parseFormula(formula, catalog);
    return (
      !result.ok ||
      result.formula.charge !== 0 ||
      Math.abs(result.formula.molarMass - molarMass) > 0.001
    );
  };
  expect(listNames(isInvalid)).toEqual([]);
});

test('ids are unique', () => {
  expect(listDuplicates(substances.map(substance => substance.id))).toEqual([]);
});

test('every CAS number has the right check digit', () => {
  const hasWrongCheckDigit = ({ casNumber }) => {
    const [checkDigit, ...digits] = [...casNumber.replaceAll('-', '')].reverse().map(Number);
    return digits.reduce((sum, digit, index) => sum + digit * (index + 1), 0) % 10 !== checkDigit;
  };
  expect(listNames(hasWrongCheckDigit)).toEqual([]);
});

test('no name or synonym belongs to two substances', () => {
  const names = substances.flatMap(({ name, synonyms }) => [name, ...synonyms]);
  expect(listDuplicates(names.map(name => name.toLowerCase()))).toEqual([]);
});

test('no name or synonym is a code, a CAS number or an inverted index name', () => {
  const pattern = /\d{2,}-\d\d-\d|\b(brn|nsc|einecs|unii|chembl)\b|-$|, \d|[;|]/i;
  expect(
    listNames(({ name, synonyms }) => [name, ...synonyms].some(text => pattern.test(text))),
  ).toEqual([]);
});

test('no formula has two default isomers', () => {
  const hillFormulas = substances
    .filter(substance => substance.isDefaultIsomer)
    .map(({ formula }) => getHillFormula(parseFormula(formula, catalog).formula.atomCounts));
  expect(listDuplicates(hillFormulas)).toEqual([]);
});

test('a substance melts below its boiling point unless it sublimes', () => {
  const isInverted = ({ meltingPointC, boilingPointC, sublimes }) =>
    !sublimes && (meltingPointC ?? -Infinity) > (boilingPointC ?? Infinity);
  expect(listNames(isInverted)).toEqual([]);
});

test('the state fits the melting and boiling points', () => {
  const isContradicted = ({ stateAt25C, meltingPointC, boilingPointC }) =>
    (meltingPointC !== null && meltingPointC > 25 !== (stateAt25C === 'solid')) ||
    (boilingPointC !== null && boilingPointC <= 25 !== (stateAt25C === 'gas'));
  expect(listNames(isContradicted)).toEqual([]);
});

test('every gas has the ideal-gas density in g/L', () => {
  const isWrong = ({ stateAt25C, densityValue, densityUnit, molarMass }) =>
    stateAt25C === 'gas' &&
    (densityUnit !== 'g/L' || Math.abs((densityValue * 24.4654) / molarMass - 1) > 0.001);
  expect(listNames(isWrong)).toEqual([]);
});

test('every other density is that of a liquid or a solid in g/cm3', () => {
  const isWrong = ({ stateAt25C, densityValue, densityUnit }) =>
    stateAt25C !== 'gas' &&
    densityValue !== null &&
    (densityUnit !== 'g/cm3' || densityValue < 0.5 || densityValue > 23);
  expect(listNames(isWrong)).toEqual([]);
});

test.each([
  ['meltingPointC', 'meltingPoint'],
  ['boilingPointC', 'boilingPoint'],
  ['densityValue', 'density'],
])('%s has a source exactly when it has a value', (field, property) => {
  expect(
    listNames(substance => (substance[field] !== null) !== property in substance.sources),
  ).toEqual([]);
});

test('the formation enthalpy rises from solid to liquid to gas', () => {
  const isUnordered = ({ thermochemistry: { solid, liquid, gas } }) => {
    const enthalpies = [solid, liquid, gas].flatMap(
      phase => phase?.formationEnthalpyKjPerMol ?? [],
    );
    return enthalpies.some((enthalpy, index) => enthalpy < enthalpies[index - 1]);
  };
  expect(listNames(isUnordered)).toEqual([]);
});
