import type { AtomCounts } from '../../../src/utils/chemistry/types';

/** Only morphemes that no trivial name uses otherwise: "fluorene" and "chlorophyll" do not match. */
const ELEMENT_MORPHEMES: Record<string, RegExp> = {
  F: /fluoro(?!n)|fluoride/,
  Cl: /chloro(?!phyll|gen)|chloride/,
  Br: /bromo|bromide/,
  I: /iodo|iodide/,
  N: /nitr[oia]|amino|amine\b|amide\b|ammonium|cyano/,
  S: /sulf|(?<!de|trie)thio(?!n)|mercapt/,
  P: /phosph/,
  Si: /silan|silyl|silox/,
  O: /hydroxy|methoxy|carboxy|(?<!thi)oic acid|anol$|anone$/,
  Na: /sodium/,
  K: /potassium/,
  Ca: /calcium/,
};

export function mentionsAbsentElement(name: string, atomCounts: AtomCounts): boolean {
  const lowerCaseName = name.toLowerCase();
  return Object.entries(ELEMENT_MORPHEMES).some(
    ([symbol, pattern]) => !(symbol in atomCounts) && pattern.test(lowerCaseName),
  );
}
