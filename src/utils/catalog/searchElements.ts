import type { Element } from './types';

/** Other English spellings, and the names from which symbols derive. */
const ALTERNATIVE_NAMES: Partial<Record<string, string>> = {
  Ag: 'argentum',
  Al: 'aluminum',
  Au: 'aurum',
  Cs: 'cesium',
  Cu: 'cuprum',
  Fe: 'ferrum',
  Hg: 'hydrargyrum',
  K: 'kalium',
  Na: 'natrium',
  Pb: 'plumbum',
  S: 'sulphur',
  Sb: 'stibium',
  Sn: 'stannum',
  W: 'wolfram',
};

/** Shorter text is inside too many names to be a useful match. */
const MINIMUM_INFIX_LENGTH = 3;

/** Strongest match first. The text is in lower case. */
const MATCHERS: ((element: Element, text: string) => boolean)[] = [
  (element, text) => element.atomicNumber === Number(text),
  (element, text) => element.symbol.toLowerCase() === text,
  (element, text) => element.name.toLowerCase().startsWith(text),
  (element, text) => element.symbol.toLowerCase().startsWith(text),
  (element, text) => ALTERNATIVE_NAMES[element.symbol]?.startsWith(text) ?? false,
  (element, text) =>
    text.length >= MINIMUM_INFIX_LENGTH && element.name.toLowerCase().includes(text),
];

/** Finds elements by name, symbol or atomic number, best match first. */
export function searchElements(query: string, elements: Element[]): Element[] {
  const text = query.normalize('NFKC').trim().toLowerCase();
  if (text === '') {
    return [];
  }
  const matches = MATCHERS.flatMap(isMatch => elements.filter(element => isMatch(element, text)));
  return [...new Set(matches)];
}
