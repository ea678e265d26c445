/**
 * Each abbreviation of a group or a ligand with its atoms. Those that are also an element's symbol
 * match only where no compound of that element would: AcCl, but not AcCl3.
 */
const ABBREVIATIONS: [RegExp, string][] = [
  [/^Ac(?=(?:OH|ONa|OK|Cl|Br|2O)$)/g, 'CH3CO'],
  [/^(?:AcO?|OAc)(?=\^-$)|(?<=[A-Za-z\d]\(?)O?Ac/g, 'C2H3O2'],
  [/^Ts(?=[A-Z])|(?<=O)Ts/g, 'C7H7SO2'],
  [/^Tf(?=[A-Z2])|(?<=O)Tf/g, 'CF3SO2'],
  [/(?<![A-Z])i-?Pr/g, '(CH3)2CH'],
  [/(?<![A-Z])n-?Pr|^Pr(?=(?:OH|ONa|NH2|(?:Mg)?(?:Cl|Br|I))$)/g, 'C3H7'],
  [/^Am(?=OH$)/g, 'C5H11'],
  [/(?<=^(?:KH|KNa|NaK))P$/g, 'C8H4O4'],
  [/Me(?![a-z])/g, 'CH3'],
  [/Et(?![a-z])/g, 'C2H5'],
  [/(?<![A-Z])t-?Bu(?![a-z])|(?<=O)t-?Bu(?![a-z])/g, '(CH3)3C'],
  [/(?:(?<![A-Z])n-?)?Bu(?![a-z])/g, 'C4H9'],
  [/Ph(?![a-z])/g, 'C6H5'],
  [/Bn(?![a-z])/g, 'C6H5CH2'],
  [/Cp(?![a-z])/g, 'C5H5'],
  [/(?<=\(|^)en(?=\)|$)/g, 'C2H8N2'],
  [/(?<=\(|^)py(?=\)|$)/g, 'C5H5N'],
  [/(?<=\(|^)bi?py(?=\)|$)/g, 'C10H8N2'],
  [/(?<=\(|^)phen(?=\)|$)/g, 'C12H8N2'],
  [/(?<=\(|^H?)acac(?=\)|-?$)/g, 'C5H7O2'],
];
/** Every match above has one of these, which are much faster to rule out. */
const ANY_ABBREVIATION = /A[cm]|T[fs]|P[hr]|B[nu]|Me|Et|Cp|en|py|acac|P$/;

/** "Et3N" gives "(C2H5)3N". Returns null when formulaText has no abbreviation. */
export function expandAbbreviations(formulaText: string): string | null {
  if (!ANY_ABBREVIATION.test(formulaText)) {
    return null;
  }
  const expandedText = ABBREVIATIONS.reduce(
    (text, [pattern, atoms]) =>
      text.replace(pattern, (match: string, index: number) =>
        /\d/.test(text.charAt(index + match.length)) ? `(${atoms})` : atoms,
      ),
    formulaText,
  );
  return expandedText === formulaText ? null : expandedText;
}
