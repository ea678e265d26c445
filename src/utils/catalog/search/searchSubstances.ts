import { expandAbbreviations } from '../../chemistry/parsing/expandAbbreviations';
import { findFormulaReadings, parseFormula } from '../../chemistry/parsing/parseFormula';
import type { ParsedFormula } from '../../chemistry/types';
import { findPartitionIndex } from '../binarySearch';
import { findSubstancesByName } from '../findSubstances';
import { identifySpecies } from '../identifySpecies';
import type { Catalog, Substance } from '../types';
import { matchCasNumbers } from './matchCasNumbers';
import { matchFormulas } from './matchFormulas';
import { matchNames } from './matchNames';
import { removeQualifiers } from './removeQualifiers';
import type { PartialMatch } from './types';

export const MIN_QUERY_LENGTH = 2;
/** Longer than any name in the catalog. */
const MAX_QUERY_LENGTH = 300;
export const MAX_RESULT_COUNT = 200;
/** Bottle labels often write another mark for the dot, or none: "CuSO4 x 5H2O", "CuSO4 5H2O". */
const MARK_BEFORE_WATER = /(?<=[\w)\]])(?: *[x×,-] *| +)(?=\d+ ?H2O$)/i;
const SEVERAL_NUMBERS = /\d\D+\d/;
/** Keeps the penalty decisive among the few most common substances, whose ranks are near 0. */
const RANK_OFFSET = 50;

function findIsomers(formula: ParsedFormula, catalog: Catalog): Substance[] {
  const { substance, candidates } = identifySpecies(formula, catalog);
  return substance ? [substance, ...candidates] : candidates;
}

/** The case as typed decides first: "TiN" is a nitride, "tin" an element and "CO" not cobalt. */
function findByFormulaOrName(query: string, catalog: Catalog): Substance[] {
  const asTyped = parseFormula(expandAbbreviations(query) ?? query, catalog);
  const formulaMatches = asTyped.ok ? findIsomers(asTyped.formula, catalog) : [];
  const nameMatches = findSubstancesByName(query, catalog);
  if (formulaMatches.length > 0) {
    return [...formulaMatches, ...nameMatches];
  }
  const recasedMatches = findFormulaReadings(query, catalog)
    .map(formula => findIsomers(formula, catalog))
    .filter(isomers => isomers.length > 0)
    .sort((left, right) => left[0].commonnessRank - right[0].commonnessRank);
  return [...nameMatches, ...recasedMatches.flat()];
}

function sortMatches(matches: PartialMatch[]): Substance[] {
  return matches
    .map(({ substance, penalty }) => ({
      substance,
      score: (substance.commonnessRank + RANK_OFFSET) * penalty,
    }))
    .sort((a, b) => a.score - b.score || a.substance.commonnessRank - b.substance.commonnessRank)
    .map(({ substance }) => substance);
}

function isInScope(substance: Substance, scope: Substance[]): boolean {
  const index = findPartitionIndex(scope, item => item.commonnessRank < substance.commonnessRank);
  return scope[index] === substance;
}

function findExactMatches(text: string, scope: Substance[], catalog: Catalog): Substance[] {
  return [...new Set(findByFormulaOrName(text, catalog))].filter(match => isInScope(match, scope));
}

function findMatches(text: string, scope: Substance[], catalog: Catalog): Substance[] {
  const exactMatches = findExactMatches(text, scope, catalog);
  const casMatches = matchCasNumbers(text, catalog).filter(({ substance }) =>
    isInScope(substance, scope),
  );
  const formulaMatches = matchFormulas(text, scope, MAX_RESULT_COUNT, catalog);
  // Scanning the names takes most of a search's time, and text such as C8H10 or 64-17 is no name.
  const isCode = SEVERAL_NUMBERS.test(text) && formulaMatches.length + casMatches.length > 0;
  const nameMatches = isCode ? [] : matchNames(text, scope, MAX_RESULT_COUNT, catalog);
  const partialMatches = [...nameMatches, ...formulaMatches, ...casMatches];
  return [...new Set([...exactMatches, ...sortMatches(partialMatches)])].slice(0, MAX_RESULT_COUNT);
}

/**
 * Searches names, synonyms, formulas and CAS numbers. Exact matches come first, then the others by
 * commonness and the quality of the match. scope is a part of catalog.substances, in its order.
 */
export function searchSubstances(
  query: string,
  catalog: Catalog,
  scope: Substance[] = catalog.substances,
): Substance[] {
  const text = query.trim().replace(MARK_BEFORE_WATER, '·');
  if (text.length < MIN_QUERY_LENGTH || text.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const matches = findMatches(text, scope, catalog);
  const bareText = matches.length > 0 ? text : removeQualifiers(text);
  // Only an exact match will do: "tear gas" is not stearic acid.
  return bareText === text ? matches : findExactMatches(bareText, scope, catalog);
}
