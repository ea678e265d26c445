import type { SourceRange } from '../types';

export interface NormalizedText {
  text: string;
  /** The typed range behind each character of text. Null when text is as typed. */
  sourceRanges: SourceRange[] | null;
}

const SPELLINGS: Record<string, string> = {
  '': '\u00AD\u200B\u200C\u200D\u200E\u200F\u202A\u202B\u202C\u2060\u2061\u2062\u2063\uFE0E\uFE0F\uFEFF',
  ' ': '\t\n\v\f\r\u2028\u2029',
  '→': '⟶⇒⟹⇌⇋⇄⇆↔⟷⇔⟺➡➔➜➝➞➙⮕⭢⇾⇨↦⟼⥂⥄🡒🡢🡪',
  '-': '‐‑‒–—―−─➖',
  '+': '➕',
  '=': '═',
  '·': '•∙⋅・･●‧∗⸱',
  '/': '⁄∕',
  '^': 'ˆ',
  Δ: '∆△',
  '↑': '⬆',
  '↓': '⬇',
  e: 'ē',
};
// Cyrillic, then Greek.
const LOOK_ALIKES = 'АВЕІКМНОРСЅТХУаеіорсѕхуΑΒΕΖΗΙΚΜΝΟΡΤΥΧον';
const LATIN_LETTERS = 'ABEIKMHOPCSTXYaeiopcsxyABEZHIKMNOPTYXov';

const REPLACEMENTS = new Map([
  ...Object.entries(SPELLINGS).flatMap(([replacement, spellings]) =>
    Array.from(spellings, spelling => [spelling, replacement] as const),
  ),
  ...Array.from(LOOK_ALIKES, (letter, index) => [letter, LATIN_LETTERS[index]] as const),
]);

const SUPERSCRIPT_DIGITS = '[⁰¹²³⁴-⁹]';
const NEEDS_NORMALIZING = /[^ -~→·]/;
const NON_SCRIPT_CHARACTER = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[^ -~→·⁰¹²³⁴-⁹⁺⁻₀-₉¼-¾⅐-⅞]/g;
const CLOSING_SIGN = String.raw`(?=[+-](?: *(?:[+=<→]|-+>|\([a-z]|$)))`;
const SCRIPTED_CHARGE = new RegExp(
  `${SUPERSCRIPT_DIGITS}*[⁺⁻]+${SUPERSCRIPT_DIGITS}*|${SUPERSCRIPT_DIGITS}+${CLOSING_SIGN}|(?<=[₀-₉])[1-9]${CLOSING_SIGN}`,
  'g',
);
// A superscript anywhere else, such as a mass number, is left for the parser to reject.
const SCRIPTED_COUNT = new RegExp(String.raw`[₀-₉]|(?<=[A-Za-z)\]])${SUPERSCRIPT_DIGITS}+`, 'g');
const VULGAR_FRACTION = /\d?[¼-¾⅐-⅞]/g;

function mapCharacters(text: string): string {
  return Array.from(
    REPLACEMENTS.get(text) ?? text.normalize('NFKC'),
    character => REPLACEMENTS.get(character) ?? character,
  ).join('');
}

function replaceMatches(
  source: NormalizedText,
  pattern: RegExp,
  getReplacement: (match: string) => string,
): NormalizedText {
  const sourceRanges: SourceRange[] = [];
  let copiedLength = 0;
  const copyRangesUpTo = (end: number): void => {
    for (; copiedLength < end; copiedLength++) {
      sourceRanges.push(getSourceRange(source, { start: copiedLength, end: copiedLength + 1 }));
    }
  };
  const text = source.text.replace(pattern, (match: string, start: number) => {
    const replacement = getReplacement(match);
    copyRangesUpTo(start);
    copiedLength += match.length;
    const range = getSourceRange(source, { start, end: copiedLength });
    sourceRanges.push(...new Array<SourceRange>(replacement.length).fill(range));
    return replacement;
  });
  if (text === source.text) {
    return source;
  }
  copyRangesUpTo(source.text.length);
  return { text, sourceRanges };
}

/** Rewrites Unicode spellings as the ASCII, "→" and "·" that the grammar reads. */
export function normalizeText(inputText: string): NormalizedText {
  let source: NormalizedText = { text: inputText, sourceRanges: null };
  if (!NEEDS_NORMALIZING.test(inputText)) {
    return source;
  }
  source = replaceMatches(source, NON_SCRIPT_CHARACTER, mapCharacters);
  // NFKC alone would merge a charge with the count before it: SO₄²⁻ would become SO42-.
  source = replaceMatches(source, SCRIPTED_CHARGE, charge => `^${mapCharacters(charge)}`);
  source = replaceMatches(source, SCRIPTED_COUNT, mapCharacters);
  return replaceMatches(source, VULGAR_FRACTION, number =>
    Array.from(number, mapCharacters).join(' '),
  );
}

/** Converts a non-empty range of the normalized text to the text as typed. */
export function getSourceRange({ sourceRanges }: NormalizedText, range: SourceRange): SourceRange {
  return sourceRanges
    ? { start: sourceRanges[range.start].start, end: sourceRanges[range.end - 1].end }
    : { start: range.start, end: range.end };
}
