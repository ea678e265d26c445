import type { Identity } from '../sources/types';

type Structure = Pick<Identity, 'iupacName' | 'smiles'>;

const NO_STRUCTURE: Structure = { iupacName: '', smiles: '' };
const GREEK_LETTERS: Record<string, string> = {
  alpha: 'α',
  beta: 'β',
  gamma: 'γ',
  delta: 'δ',
  epsilon: 'ε',
  omega: 'ω',
};
const GREEK_PATTERN = new RegExp(
  `\\.?(?<![a-z])(${Object.keys(GREEK_LETTERS).join('|')})\\.?(?=[-,')])`,
  'g',
);
/** Descriptors that stay in lower case at the start of a sentence. */
const ITALIC_PREFIX_PATTERN =
  /^(cis|trans|tert|sec|meso|endo|exo|syn|anti|sym|all|ortho|meta|para|erythro|threo|myo|rac|rel|dl)$/;
const STRAIGHT_CHAIN_PATTERN =
  /^-(prop|but|pent|amyl|hex|hept|oct|non|dec|undec|dodec|tetradec|valer|capr)/;

/** Capitalizes the first word that is not a locant or a descriptor: "2-tert-Butylphenol". */
export function capitalizeName(name: string): string {
  const firstWord = [...name.matchAll(/[A-Za-z]{2,}/g)].find(
    ({ 0: word, index }) =>
      !ITALIC_PREFIX_PATTERN.test(word) &&
      !/^[A-Z]+$/.test(word) &&
      !(/\d/.test(name[index - 1] ?? '') && word.length === 2),
  );
  if (firstWord === undefined) {
    return name;
  }
  return (
    name.slice(0, firstWord.index) +
    name[firstWord.index].toUpperCase() +
    name.slice(firstWord.index + 1)
  );
}

/** "n-" is the straight chain in "n-butylamine" and the nitrogen locant in "n-butylaniline". */
function isNitrogenLocant(followingText: string, { iupacName, smiles }: Structure): boolean {
  const isPlainLocant = /n/i.test(smiles) && !STRAIGHT_CHAIN_PATTERN.test(followingText);
  return isPlainLocant || /(?<![a-z])n\d?'*[-,]/.test(iupacName);
}

/** Rewrites one of PubChem's lower-case names in sentence case, with its locants and descriptors. */
export function restoreCase(lowerCaseName: string, structure = NO_STRUCTURE): string {
  const toUpperCase = (text: string): string => text.toUpperCase();
  const name = lowerCaseName
    .replace(GREEK_PATTERN, (_, letterName: string) => GREEK_LETTERS[letterName])
    .replace(/\((?:[iv]+,?)+\)/g, toUpperCase)
    .replace(/\((?:(?:\d+[a-z]?'*)?[rsez]\*?,?)+\)/g, descriptors =>
      descriptors.replace(/[rsez](?=[*,)])/g, toUpperCase),
    )
    .replace(/(?<=\d[a-c]?'?)h(?=[-,)])/g, 'H')
    .replace(/(?<![a-z\d[])(?<!\[[^\]]*\d-|\[[a-z,]+)(dl|d|l)(?=-)/g, toUpperCase)
    .replace(
      /(?<![a-z\d])(?<!(?:di|tri|tetra)-)n(?=\d?'*[-,(])/g,
      (letter, index: number, text: string) =>
        isNitrogenLocant(text.slice(index + 1), structure) ? 'N' : letter,
    )
    .replace(/(?<![a-z\d])[os](?=,[ons]\b)(?!,o')|(?<=\b[ONS],)[os]\b/g, toUpperCase)
    .replace(
      /(?<![a-z\d])o(?=-\(?(?:acetyl|benzoyl|benzyl|methyl|ethyl|isopropyl|[αβ]))/g,
      (letter, index: number, text: string) =>
        /(\d|di|tri|tetra|penta)-$/.test(text.slice(0, index)) ||
        /phosph|hydroxylamine|oxime|thio|ine$/.test(text)
          ? 'O'
          : letter,
    )
    .replace(/(?<![a-z\d])s(?=-(?!tri|tetr|butyl))/g, 'S')
    .replace(/(?<= )[a-z]\d{0,2}(?= |$)|(?<=-)[a-z]$/, toUpperCase);
  return capitalizeName(name);
}
