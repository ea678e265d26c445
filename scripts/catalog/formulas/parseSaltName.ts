import type { Element } from '../../../src/utils/catalog/types';
import { ANIONS, COMPLEX_CENTERS, type Ion, LIGANDS, NAMED_CATIONS } from './ions';
import { parsePrefix, parseRomanNumeral, PREFIX_PATTERN } from './numerals';

/** One constituent in a name: the ions that the word can mean, and the count that it states. */
export interface NameTerm {
  ions: Ion[];
  count?: number;
}

export interface SaltName {
  cations: NameTerm[];
  anions: NameTerm[];
}

const PREFIX = `(${PREFIX_PATTERN})`;
const NUMERAL = '(?:\\(([iv,]+)\\))?';
const CATION_PATTERN = new RegExp(`^${PREFIX}?([a-z]+)${NUMERAL}$`);
const ANION_PATTERN = new RegExp(`^(?:${PREFIX}?(oxy))?${PREFIX}?([a-z]+)$`);
const COMPLEX_PATTERN = new RegExp(
  `^${PREFIX}(${[...LIGANDS.keys()].join('|')})([a-z]+)${NUMERAL}$`,
);
const OXIDE: Ion = { formula: 'O', charge: -2 };

function parseCation(word: string, elements: Element[]): NameTerm | null {
  const [, prefix, name, numerals] = CATION_PATTERN.exec(word) ?? [];
  const count = parsePrefix(prefix);
  const element = elements.find(candidate => candidate.name.toLowerCase() === name);
  if (element === undefined) {
    const ions = NAMED_CATIONS.get(name);
    return ions ? { ions, count } : null;
  }
  if (element.symbol === 'Hg' && numerals === 'i') {
    return { ions: [{ formula: 'Hg2', charge: 2 }] };
  }
  const charges =
    numerals?.split(',').map(parseRomanNumeral) ??
    element.oxidationStates.filter(state => state > 0);
  const ions = charges.map(charge => ({ formula: element.symbol, charge }));
  return { ions: ions.length > 0 ? ions : [{ formula: element.symbol, charge: 0 }], count };
}

function parseComplexAnion(word: string): NameTerm[] | null {
  const [, prefix, ligandName, centerName, numeral] = COMPLEX_PATTERN.exec(word) ?? [];
  const [ligand] = LIGANDS.get(ligandName) ?? [];
  const ligandCount = parsePrefix(prefix) ?? 1;
  const ions = (COMPLEX_CENTERS.get(centerName) ?? [])
    .filter(center => !numeral || center.charge === parseRomanNumeral(numeral))
    .map(center => {
      const formula = `${center.formula}${ligand.formula}${ligandCount}`;
      return {
        formula: ligandName === 'cyano' ? `[${formula}]` : formula,
        charge: center.charge + ligandCount * ligand.charge,
      };
    });
  return ions.length > 0 ? [{ ions }] : null;
}

/** "oxytetrachloride" gives two terms. */
function parseAnion(word: string): NameTerm[] | null {
  const wholeWordIons = ANIONS.get(word.replace(/\([iv]+\)$/, ''));
  if (wholeWordIons) {
    return [{ ions: wholeWordIons }];
  }
  const complexTerms = parseComplexAnion(word);
  if (complexTerms) {
    return complexTerms;
  }
  const unelidedWord = word
    .replace(/^monoxide/, 'monooxide')
    .replace(/(tr|t|x|c)oxide$/, '$1aoxide');
  const [, oxidePrefix, oxy, prefix, name] = ANION_PATTERN.exec(unelidedWord) ?? [];
  const ions = ANIONS.get(name);
  if (ions === undefined) {
    return null;
  }
  const term = { ions, count: parsePrefix(prefix) };
  return oxy ? [{ ions: [OXIDE], count: parsePrefix(oxidePrefix) ?? 1 }, term] : [term];
}

function addHydrogen(ion: Ion, word: string): Ion {
  if (ion.formula === 'F') {
    return { formula: 'HF2', charge: -1 };
  }
  return word === 'hydrogen'
    ? { formula: `H${ion.formula}`, charge: ion.charge + 1 }
    : { formula: `H2${ion.formula}`, charge: ion.charge + 2 };
}

/** Reads an anhydrous name in lower case: cation words, then anion words. Null for any other. */
export function parseSaltName(name: string, elements: Element[]): SaltName | null {
  const cations: NameTerm[] = [];
  const anions: NameTerm[] = [];
  const words = name.split(' ');
  for (const [index, word] of words.entries()) {
    if (index > 0 && /^(di)?hydrogen$/.test(word)) {
      continue;
    }
    const anionTerms = index > 0 ? parseAnion(word) : null;
    const cation = anions.length === 0 ? parseCation(word, elements) : null;
    if (anionTerms && index > 1 && /^(di)?hydrogen$/.test(words[index - 1])) {
      anions.push({ ions: anionTerms[0].ions.map(ion => addHydrogen(ion, words[index - 1])) });
    } else if (anionTerms) {
      anions.push(...anionTerms);
    } else if (cation) {
      cations.push(cation);
    } else {
      return null;
    }
  }
  return anions.length > 0 && cations.length <= 2 ? { cations, anions } : null;
}
