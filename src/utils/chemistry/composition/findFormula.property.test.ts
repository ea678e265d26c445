import fc from 'fast-check';
import { loadCatalog } from '../../../api/catalog/loadCatalog';
import { getSymbolTable } from '../getSymbolTable';
import { parseFormula } from '../parsing/parseFormula';
import { findFormula } from './findFormula';
import { readCompositionForm } from './readCompositionForm';

const SAMPLE_SIZE = 500;
const catalog = loadCatalog();
const formulas = fc
  .sample(fc.noBias(fc.nat(catalog.substances.length - 1)), { seed: 8, numRuns: SAMPLE_SIZE })
  .map(index => parseFormula(catalog.substances[index].formula, catalog).formula)
  .filter(
    ({ atomCounts }) =>
      Object.keys(atomCounts).length > 1 && Object.values(atomCounts).every(Number.isInteger),
  );

/** Types the formula's rounded percentages, with oxygen by difference, and solves them. */
function solveRoundedFigures({ atomCounts, molarMass }, decimalCount, molarMassText) {
  const rows = Object.entries(atomCounts)
    .filter(([symbol]) => symbol !== 'O')
    .map(([symbol, count]) => {
      const percent = (100 * count * getSymbolTable(catalog).get(symbol).atomicMass) / molarMass;
      return { elementText: symbol, amountText: percent.toFixed(decimalCount) };
    });
  const draft = { unit: '%', rows, molarMassText };
  if ('O' in atomCounts) {
    rows.push(readCompositionForm(draft, catalog).remainder.row);
  }
  return findFormula(readCompositionForm(draft, catalog).composition);
}

function isSameRatio(left, right) {
  const scale = right.molarMass / left.molarMass;
  return Object.entries(left.atomCounts).every(
    ([symbol, count]) => Math.abs(count * scale - right.atomCounts[symbol]) < 1e-6,
  );
}

function solveSample(decimalCount, hasMolarMass) {
  return formulas.map(expected => {
    const molarMassText = hasMolarMass ? expected.molarMass.toFixed(0) : '';
    const { bestFit, isCertain } = solveRoundedFigures(expected, decimalCount, molarMassText);
    const actual = hasMolarMass ? bestFit?.molecular : bestFit?.empirical;
    const isRight =
      Boolean(actual) &&
      isSameRatio(actual, expected) &&
      (!hasMolarMass || Math.abs(actual.molarMass - expected.molarMass) < 1e-6);
    return { formula: expected.formula, isCertain, isRight };
  });
}

describe.each([
  { decimalCount: 2, hasMolarMass: true, minimumRate: 0.995 },
  { decimalCount: 1, hasMolarMass: true, minimumRate: 0.995 },
  { decimalCount: 2, hasMolarMass: false, minimumRate: 0.98 },
  { decimalCount: 1, hasMolarMass: false, minimumRate: 0.97 },
])(
  'catalog formulas at $decimalCount decimals, molar mass $hasMolarMass',
  ({ decimalCount, hasMolarMass, minimumRate }) => {
    const outcomes = solveSample(decimalCount, hasMolarMass);

    test('no wrong formula is marked as certain', () => {
      expect(outcomes.filter(({ isCertain, isRight }) => isCertain && !isRight)).toEqual([]);
    });

    test(`the best fit is right for at least ${minimumRate} of them`, () => {
      const rightCount = outcomes.filter(({ isRight }) => isRight).length;
      expect(rightCount / outcomes.length).toBeGreaterThanOrEqual(minimumRate);
    });
  },
);
