import type { Identity, SourceRecord } from '../sources/types';
import { getCrcName } from './cleanCrcName';
import { MORPHEMES } from './morphemes';

export interface NameVocabulary {
  /** False for a code, a brand, an inverted index name or a name in another language. */
  isChemicalName(name: string): boolean;
  /** True when PubChem lists name for several structures, as it does "dichlorophenol". */
  isSharedName(name: string): boolean;
}

const MIN_TRIVIAL_WORD_LENGTH = 7;
/** Synonyms are ordered by use, and the long tail holds most of the misfiled ones. */
export const RELIABLE_NAME_COUNT = 6;
const ALLOWED_CHARACTERS = /^[a-zα-ω\d ,.'()[\]+-]+$/;
const MALFORMED_PATTERNS = [
  /, |,$|-$|- | -|^[-,.]|--| {2}|\d{3}|[ -]\d+$|\dci|\(\d:\d\)/,
  // An inverted name without its space, or a trailing annotation such as "(8ci)" or "[usan]".
  /[a-z]{3},|,[a-z]{2}(?<!,ci|,tr|,al|,be)| [([][^ ]*[)\]]$| [a-z]{1,2}$/,
  // A substituent split from its parent: "2-chloro phenol", "ethyl-benzene".
  /(o|oxy) [a-z]|[a-z]{2}(?<!\b(cis|trans|tert|sec|meso|endo|exo|alpha|beta|gamma|delta|omega|dl|di|tri|tetra|penta|all|ortho|meta|para))-[a-z]{3}(?<!-ter|-sec|-cis|-tra|-alp|-bet|-gam)/,
  /(anyl|yl) (benzene|phenol|amine|aniline|pyridine|naphthalene|toluene|\w+(ane|ene|anol|one))$(?<!ketone|sulfone)/,
  /chloranyl|bromanyl|fluoranyl|iodanyl|oxidanyl|azanyl|oxidanidyl|\.(?![\d]|alpha|beta|gamma|-|,)/,
];
/** English endings: "benzol", "anilin" and "chlorid" are German. */
const FOREIGN_ENDING_PATTERN =
  /(benzol|toluol|xylol|id|(?<!fur|pyr|oph|apt|lg)an|en|amin|anilin|idin|olin|at|on|o)$(?<!acid)/;

function splitWords(name: string): string[] {
  return name.toLowerCase().match(/[a-z]{3,}/g) ?? [];
}

function hasBalancedBrackets(name: string): boolean {
  const count = (character: string): number => name.split(character).length;
  return count('(') === count(')') && count('[') === count(']');
}

function canSegment(word: string, parts: Set<string>): boolean {
  const isBoundary = [true];
  for (let end = 1; end <= word.length; end += 1) {
    isBoundary[end] = isBoundary.some(
      (isStart, start) => isStart && parts.has(word.slice(start, end)),
    );
  }
  return isBoundary[word.length];
}

function countStructuresByName(identities: Iterable<Identity>): Map<string, number> {
  const structureCounts = new Map<string, number>();
  for (const identity of identities) {
    for (const name of identity.names.slice(0, RELIABLE_NAME_COUNT)) {
      structureCounts.set(name, (structureCounts.get(name) ?? 0) + 1);
    }
  }
  return structureCounts;
}

/** A word is chemical when it is made of morphemes and of words from the handbook's names. */
export function createNameVocabulary(records: SourceRecord[]): NameVocabulary {
  const handbookWords = records.flatMap(record => splitWords(getCrcName(record) ?? ''));
  const wholeWords = new Set(handbookWords);
  const parts = new Set([
    ...MORPHEMES,
    ...handbookWords.filter(word => word.length >= MIN_TRIVIAL_WORD_LENGTH),
  ]);
  const structureCounts = countStructuresByName(records.flatMap(record => record.identity ?? []));
  return {
    isChemicalName: name => {
      const words = splitWords(name);
      const lastWord = words.at(-1) ?? '';
      return (
        ALLOWED_CHARACTERS.test(name) &&
        words.some(word => word.length > 4) &&
        hasBalancedBrackets(name) &&
        !MALFORMED_PATTERNS.some(pattern => pattern.test(name)) &&
        (wholeWords.has(lastWord) || !FOREIGN_ENDING_PATTERN.test(lastWord)) &&
        words.every(word => wholeWords.has(word) || canSegment(word, parts))
      );
    },
    isSharedName: name => (structureCounts.get(name) ?? 0) > 1,
  };
}
