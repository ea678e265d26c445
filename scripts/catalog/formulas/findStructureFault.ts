import type { Element } from '../../../src/utils/catalog/types';
import type { Identity } from '../sources/types';
import type { AnalyzedFormula } from './analyzeFormula';
import { mentionsAbsentElement } from './mentionsAbsentElement';

/** A component such as "[Na]" beside an intact acid: the salt was drawn with a hydrogen too many. */
const UNCHARGED_ATOM_PATTERN = /(^|\.)\[[A-Z][a-z]?(H\d?)?\](\.|$)/;
const ISOTOPE_PATTERN = /\[(?![23]H)\d/;

function isRadical({ atomCounts }: AnalyzedFormula, elements: Element[]): boolean {
  let electronCount = 0;
  for (const [symbol, count] of Object.entries(atomCounts)) {
    const element = elements.find(candidate => candidate.symbol === symbol) ?? elements[0];
    if (['transition', 'lanthanide', 'actinide'].includes(element.category)) {
      return false;
    }
    electronCount += element.atomicNumber * count;
  }
  return electronCount % 2 === 1;
}

/** Why PubChem's structure cannot be trusted without a molar mass to confirm it, or null. */
export function findStructureFault(
  identity: Identity,
  formula: AnalyzedFormula,
  name: string,
  elements: Element[],
): string | null {
  if (UNCHARGED_ATOM_PATTERN.test(identity.smiles)) {
    return 'the structure has an unbonded, uncharged atom';
  }
  if (ISOTOPE_PATTERN.test(identity.smiles)) {
    return 'the structure is isotopically labelled';
  }
  if (isRadical(formula, elements)) {
    return 'the structure has an odd electron count';
  }
  if (mentionsAbsentElement(name, formula.atomCounts)) {
    return 'the name mentions an element that the structure lacks';
  }
  return null;
}
