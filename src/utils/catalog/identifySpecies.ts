import type { ParsedFormula, Species } from '../chemistry/types';
import { findSubstanceById, findSubstancesByFormula } from './findSubstances';
import { splitNameWords } from './nameKeys';
import type { Catalog, Substance } from './types';

/** A species of an equation, or a formula on its own. */
export type TypedSpecies = ParsedFormula &
  Partial<Pick<Species, 'state' | 'stateLabel' | 'namedSubstanceId'>>;

export interface SpeciesIdentity {
  /** Null when the species is not in the catalog, or could be any of several candidates. */
  substance: Substance | null;
  /** Every substance with the species' atoms, most common first. */
  candidates: Substance[];
}

const STATE_LABEL_DETAIL = /^\(s, (.+)\)/;
const ACIDIC_HYDROGEN = /^H\d*(?=C\d)/;
const REPEATED_SYMBOL = /([A-Z][a-z]?)(?![a-z]).*\1(?![a-z])/;

function hasNameWords({ name, synonyms }: Substance, words: string[]): boolean {
  return [name, ...synonyms]
    .map(splitNameWords)
    .some(nameWords => words.every(word => nameWords.some(other => other.startsWith(word))));
}

/** True for an organic formula that is written by groups, such as CH3OCH3. */
function showsStructure({ formula, atomCounts }: ParsedFormula): boolean {
  const isOrganic = 'C' in atomCounts && 'H' in atomCounts;
  return isOrganic && REPEATED_SYMBOL.test(formula.replace(ACIDIC_HYDROGEN, ''));
}

function getGroupSequence(formula: string): string {
  return formula.replace(/CH3CH2|CH2CH3/g, 'C2H5').replace(/CO2H/g, 'COOH');
}

function selectCandidate(species: TypedSpecies, candidates: Substance[]): Substance | undefined {
  if (candidates.length <= 1) {
    return candidates[0];
  }
  const detail = STATE_LABEL_DETAIL.exec(species.stateLabel ?? '')?.[1];
  if (detail) {
    const words = splitNameWords(detail);
    return candidates.find(candidate => hasNameWords(candidate, words));
  }
  if (showsStructure(species)) {
    const sequence = getGroupSequence(species.formula);
    const matches = candidates.filter(({ formula }) => getGroupSequence(formula) === sequence);
    return matches.length === 1 ? matches[0] : matches.find(match => match.isDefaultIsomer);
  }
  return candidates.find(candidate => candidate.isDefaultIsomer);
}

/** Names a species only when what was typed identifies it, or one isomer is clearly the usual. */
export function identifySpecies(species: TypedSpecies, catalog: Catalog): SpeciesIdentity {
  const candidates = findSubstancesByFormula(species, catalog);
  const substance = species.namedSubstanceId
    ? findSubstanceById(species.namedSubstanceId, catalog)
    : (selectCandidate(species, candidates) ?? null);
  return { substance, candidates };
}
