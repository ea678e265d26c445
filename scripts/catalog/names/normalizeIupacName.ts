const REPLACEMENTS: [RegExp, string][] = [
  [/(chlor|brom|fluor|iod)anyl/g, '$1o'],
  [/oxidanylidene/g, 'oxo'],
  [/oxidanidyl/g, 'oxido'],
  [/oxidanyl/g, 'hydroxy'],
  [/diazanyl/g, 'hydrazinyl'],
  [/azanylidene/g, 'imino'],
  [/azanyl/g, 'amino'],
  [/ethanoyl(?<!methanoyl)/g, 'acetyl'],
  [/methanoyl/g, 'formyl'],
  [/bis\((chloro|bromo|fluoro|iodo|oxo|hydroxy|amino)\)/g, 'di$1'],
  [
    /(tri|tetra|penta|hexa|hepta|octa|nona|deca)(?:s|kis)\((chloro|bromo|fluoro|iodo|oxo|hydroxy|amino)\)/g,
    '$1$2',
  ],
  [/\[([^()[\]]*(?:yl|oxy))\]/g, '($1)'],
  [/phenylcarbonyl/g, 'benzoyl'],
  [/\(phenylmethyl\)/g, 'benzyl'],
  [/ditert-/g, 'di-tert-'],
  // The systematic form separates the last substituent from the parent: "4-nitro-phenol".
  [/(?<=[a-z]{2}(?:o|oxy)|yl)(?<!endo|exo|meso)-(?=[a-z]{3})(?!tert|sec)/g, ''],
];

/** Turns PubChem's fully systematic style ("2,4-bis(chloranyl)") into the usual one. */
export function normalizeIupacName(iupacName: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    iupacName,
  );
}
