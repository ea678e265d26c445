const REPAIRS: [RegExp, string][] = [
  [/(OH|CN|H?(?:[CNPS]|Cl|Cr2?)O[2-7])([2-4])$/i, '($1)$2'], // CaOH2, Al2SO43
  [/^NH4(?=[23])/i, '($&)'], // NH42SO4
  [/(?<=[^·])\dH2O$/i, '·$&'], // CuSO45H2O
  [/(?<=[^·])1\dH2O$/i, '·$&'], // Na2CO310H2O
];
/** Every match above has one of these, which are much faster to rule out. */
const ANY_REPAIR = /(?:OH|CN|O\d)\d$|^NH4\d|\dH2O$/i;

/** The spellings of formulaText with brackets around a repeated ion, or with a hydrate dot. */
export function listPunctuatedSpellings(formulaText: string): string[] {
  return ANY_REPAIR.test(formulaText)
    ? REPAIRS.map(([pattern, replacement]) => formulaText.replace(pattern, replacement)).filter(
        spelling => spelling !== formulaText,
      )
    : [];
}
