import type { ParsedFormula, Species } from '../chemistry/types';
import { findSubstanceById, findSubstancesByFormula } from './findSubstances';
import { splitNameWords } from './nameKeys';
import { hashStructure, UNKNOWN_STRUCTURE } from './structure/hashStructure';
import { readCondensedFormula } from './structure/readCondensedFormula';
import type { Catalog, Substance } from './types';

/** A species of an equation, or a formula on its own. */
export type TypedSpecies = ParsedFormula &
  Partial<Pick<Species, 'state' | 'stateLabel' | 'namedSubstanceId'>>;

export interface SpeciesIdentity {
  /** Null when the species is not in the catalog, or could be any of several candidates. */
  substance: Substance | null;
  /** Every substance with the species' atoms: those that fit its text, then by commonness. */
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

/** True for an organic formula that is written by groups, such as CH3OCH3 or (CH3)3N. */
function showsStructure({ formula, atomCounts }: ParsedFormula): boolean {
  const isOrganic = 'C' in atomCounts && 'H' in atomCounts;
  const hasGroups =
    formula.includes('(') || REPEATED_SYMBOL.test(formula.replace(ACIDIC_HYDROGEN, ''));
  return isOrganic && hasGroups;
}

/** The candidates that a formula written by groups may denote. Stereoisomers all remain. */
function filterByStructure(
  formula: string,
  candidates: Substance[],
  catalog: Catalog,
): Substance[] {
  const sameTextCandidates = candidates.filter(candidate => candidate.formula === formula);
  if (sameTextCandidates.length > 0) {
    return sameTextCandidates;
  }
  const atoms = readCondensedFormula(formula);
  if (!atoms) {
    return candidates.length === 1 ? candidates : [];
  }
  const hash = hashStructure(atoms);
  const { structureHashes } = catalog.substanceIndex;
  return candidates.filter(({ commonnessRank }) => {
    const candidateHash = structureHashes[commonnessRank];
    return (
      candidateHash === hash || (candidateHash === UNKNOWN_STRUCTURE && candidates.length === 1)
    );
  });
}

/** The candidates that fit the typed state label or structure. */
function filterCandidates(
  species: TypedSpecies,
  candidates: Substance[],
  catalog: Catalog,
): Substance[] {
  const detail = STATE_LABEL_DETAIL.exec(species.stateLabel ?? '')?.[1];
  if (detail) {
    const words = splitNameWords(detail);
    return candidates.filter(candidate => hasNameWords(candidate, words));
  }
  return candidates.length > 0 && showsStructure(species)
    ? filterByStructure(species.formula, candidates, catalog)
    : candidates;
}

/** Names a species only when what was typed identifies it, or one isomer is clearly the usual. */
export function identifySpecies(species: TypedSpecies, catalog: Catalog): SpeciesIdentity {
  const candidates = findSubstancesByFormula(species, catalog);
  if (species.namedSubstanceId) {
    return { substance: findSubstanceById(species.namedSubstanceId, catalog), candidates };
  }
  const matches = filterCandidates(species, candidates, catalog);
  const substance =
    matches.length === 1 ? matches[0] : matches.find(match => match.isDefaultIsomer);
  return { substance: substance ?? null, candidates: [...new Set([...matches, ...candidates])] };
}
