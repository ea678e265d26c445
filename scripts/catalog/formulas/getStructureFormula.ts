import type { Catalog } from '../../../src/utils/catalog/types';
import { getHillFormula } from '../../../src/utils/chemistry';
import type { AtomCounts } from '../../../src/utils/chemistry/types';
import type { Identity } from '../sources/types';
import { type AnalyzedFormula, analyzeFormula } from './analyzeFormula';
import { countMissingHydrogens } from './countMissingHydrogens';
import { appendWater, formatCount, splitHydrateName } from './numerals';

/** The writing order of the nonmetals, after any metal. */
const NONMETAL_ORDER = 'Rn Xe Kr B Ge Si C Sb As P N H D T Te Se S O I Br Cl F'.split(' ');
const ACID_ORDER = 'B Si Sb As P N Te Se S I Br Cl O F'.split(' ');

function formatInorganic(atomCounts: AtomCounts, isAcid: boolean): string {
  const getOrder = (symbol: string): number => {
    if (isAcid) {
      return symbol === 'H' ? -2 : ACID_ORDER.indexOf(symbol);
    }
    return /^(Li|Na|K|Rb|Cs)$/.test(symbol) ? -2 : NONMETAL_ORDER.indexOf(symbol);
  };
  return Object.keys(atomCounts)
    .sort((left, right) => getOrder(left) - getOrder(right))
    .map(symbol => symbol + formatCount(atomCounts[symbol]))
    .join('');
}

/** Null when the structure has fewer hydrogen or oxygen atoms than waterCount needs. */
function removeWater(atomCounts: AtomCounts, waterCount: number): AtomCounts | null {
  const remainingCounts = Object.entries({
    ...atomCounts,
    H: atomCounts.H - 2 * waterCount,
    O: (atomCounts.O ?? 0) - waterCount,
  });
  return remainingCounts.some(([, count]) => count < 0)
    ? null
    : Object.fromEntries(remainingCounts.filter(([, count]) => count > 0));
}

/**
 * The formula of PubChem's structure, in Hill order for a carbon compound and in the usual order
 * otherwise. Null when the structure's water of crystallization contradicts name.
 */
export function getStructureFormula(
  identity: Identity,
  name: string,
  catalog: Catalog,
): AnalyzedFormula | null {
  const structure = /[+-]/.test(identity.hillFormula)
    ? null
    : analyzeFormula(identity.hillFormula, catalog);
  const { anhydrousName, waterCount } = splitHydrateName(name.toLowerCase());
  const components = identity.smiles.split('.');
  const drawnWaterCount = components.filter(component => component === 'O').length;
  if (structure === null || (components.length > 1 && drawnWaterCount !== waterCount)) {
    return null;
  }
  const hydrogenCount =
    (structure.atomCounts.H ?? 0) +
    ('C' in structure.atomCounts ? countMissingHydrogens(identity.smiles) : 0);
  const atomCounts = removeWater({ ...structure.atomCounts, H: hydrogenCount }, drawnWaterCount);
  if (atomCounts === null || (waterCount > 0 && drawnWaterCount === 0)) {
    return null;
  }
  const formula =
    'C' in atomCounts
      ? getHillFormula(atomCounts)
      : formatInorganic(atomCounts, anhydrousName.endsWith(' acid'));
  return analyzeFormula(appendWater(formula, drawnWaterCount), catalog);
}
