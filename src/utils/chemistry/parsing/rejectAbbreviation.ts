import { createEdits, createRange, NotationError } from './NotationError';
import type { FormulaText } from './types';

/**
 * Each abbreviation with its atoms. Those that are also an element's symbol match only where no
 * compound of that element would: AcCl, but not AcCl3.
 */
const ABBREVIATIONS: [RegExp, string][] = [
  [/^Ac(?=(?:OH|ONa|OK|Cl|Br|2O)$)/g, 'CH3CO'],
  [/^(?:AcO?|OAc)(?=\^-$)|(?<=[A-Za-z\d]\(?)O?Ac/g, 'C2H3O2'],
  [/^Ts(?=[A-Z])|(?<=O)Ts/g, 'C7H7SO2'],
  [/^Pr(?=(?:OH|Cl|Br|I)$)/g, 'C3H7'],
  [/(?<=^(?:KH|KNa|NaK))P$/g, 'C8H4O4'],
  [/Me(?![a-z])/g, 'CH3'],
  [/Et(?![a-z])/g, 'C2H5'],
  [/Bu(?![a-z])/g, 'C4H9'],
  [/Ph(?![a-z])/g, 'C6H5'],
  [/Bn(?![a-z])/g, 'C6H5CH2'],
];
const ANY_ABBREVIATION = new RegExp(ABBREVIATIONS.map(([pattern]) => pattern.source).join('|'));

function expandAbbreviations(text: string): string {
  return ABBREVIATIONS.reduce(
    (expandedText, [pattern, atoms]) =>
      expandedText.replace(pattern, (match: string, index: number) =>
        /\d/.test(expandedText.charAt(index + match.length)) ? `(${atoms})` : atoms,
      ),
    text,
  );
}

/** Throws when plainText abbreviates an organic group, which would be read as other elements. */
export function rejectAbbreviation(
  { formulaText, formulaStart }: FormulaText,
  plainText: string,
): void {
  if (ANY_ABBREVIATION.test(plainText)) {
    const range = createRange(formulaStart, formulaText.length);
    const corrections = createEdits(range, [expandAbbreviations(plainText)]);
    throw new NotationError('group_abbreviation', range, corrections);
  }
}
