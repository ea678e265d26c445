const HALOGEN = '(chlor|brom|fluor|iod)anyl';
const MULTIPLIERS: Record<string, string> = { bis: 'di', tris: 'tri' };
const REPLACEMENTS: [RegExp, string][] = [
  [new RegExp(HALOGEN, 'g'), '$1o'],
  [/oxidanylidene/g, 'oxo'],
  [/oxidanidyl/g, 'oxido'],
  [/oxidanyl/g, 'hydroxy'],
  [/azanylidene/g, 'imino'],
  [/azanyl/g, 'amino'],
  [/ethanoyl(?<!methanoyl)/g, 'acetyl'],
  [/methanoyl/g, 'formyl'],
  [/ditert-/g, 'di-tert-'],
  // The systematic form separates the last substituent from the parent: "4-nitro-phenol".
  [/(?<=[a-z]{2}(?:o|yl|oxy))(?<!endo|exo|meso)-(?=[a-z]{3})(?!tert|sec)/g, ''],
];

/** Turns PubChem's fully systematic style ("2,4-bis(chloranyl)") into the usual one. */
export function normalizeIupacName(iupacName: string): string {
  const name = iupacName.replace(
    /(bis|tris|[a-z]+?kis)\(((?:chlor|brom|fluor|iod|oxid|az)anyl(?:idene)?)\)/g,
    (_, multiplier: string, substituent: string) =>
      (MULTIPLIERS[multiplier] ?? multiplier.replace(/kis$/, '')) + substituent,
  );
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    name,
  );
}
