import { ROMAN_NUMERALS } from '../../../src/utils/chemistry/romanNumerals';

/** The prefix for a count is at index count - 1. */
export const MULTIPLYING_PREFIXES = [
  ...'mono di tri tetra penta hexa hepta octa nona deca undeca dodeca'.split(' '),
  ...'trideca tetradeca pentadeca hexadeca heptadeca octadeca'.split(' '),
];
/** Longest first, so that "trideca" is tried before "tri". */
export const PREFIX_PATTERN = MULTIPLYING_PREFIXES.toReversed().join('|');

const FRACTIONAL_PREFIXES: Record<string, number> = {
  hemi: 0.5,
  sesqui: 1.5,
  hemipenta: 2.5,
  hemihepta: 3.5,
};
const HYDRATE_PATTERN = new RegExp(
  `^(.+?),? (${Object.keys(FRACTIONAL_PREFIXES).join('|')}|${PREFIX_PATTERN})hydrate$`,
);

export function parsePrefix(prefix: string | undefined): number | undefined {
  return prefix ? MULTIPLYING_PREFIXES.indexOf(prefix) + 1 : undefined;
}

export function parseRomanNumeral(numeral: string): number {
  return ROMAN_NUMERALS.indexOf(numeral.toUpperCase()) + 1;
}

export function splitHydrateName(name: string): { anhydrousName: string; waterCount: number } {
  const [, anhydrousName = name, prefix] = HYDRATE_PATTERN.exec(name) ?? [];
  return { anhydrousName, waterCount: FRACTIONAL_PREFIXES[prefix] ?? parsePrefix(prefix) ?? 0 };
}

/** Omits a count of 1. */
export function formatCount(count: number): string {
  return count === 1 ? '' : String(count);
}

export function appendWater(formula: string, waterCount: number): string {
  return waterCount === 0 ? formula : `${formula}·${formatCount(waterCount)}H2O`;
}
