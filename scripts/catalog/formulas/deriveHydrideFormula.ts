import { formatCount, parsePrefix, PREFIX_PATTERN } from './numerals';

const PREFIX = `(${PREFIX_PATTERN})`;
const HALOGEN_PATTERN = new RegExp(`${PREFIX}?(bromo|chloro|fluoro|iodo)`, 'g');
const CHAIN_PATTERN = new RegExp(`^(cyclo)?${PREFIX}?(sil|germ|stann|plumb)ane$`);
const BORANE_PATTERN = new RegExp(`^${PREFIX}borane\\((\\d+)\\)$`);
const SYMBOLS: Record<string, string> = {
  bromo: 'Br',
  chloro: 'Cl',
  fluoro: 'F',
  iodo: 'I',
  sil: 'Si',
  germ: 'Ge',
  stann: 'Sn',
  plumb: 'Pb',
};

/** For boranes and for the alkane analogues of group 14, such as "trichlorosilane". */
export function deriveHydrideFormula(name: string): string | null {
  const [, boronPrefix, boraneHydrogenCount] = BORANE_PATTERN.exec(name) ?? [];
  if (boronPrefix) {
    return `B${parsePrefix(boronPrefix)}H${boraneHydrogenCount}`;
  }
  const [, cyclo, prefix, stem] = CHAIN_PATTERN.exec(name.replace(HALOGEN_PATTERN, '')) ?? [];
  if (stem === undefined) {
    return null;
  }
  const chainLength = parsePrefix(prefix) ?? 1;
  const halogens = [...name.matchAll(HALOGEN_PATTERN)].map(([, halogenPrefix, halogen]) => ({
    symbol: SYMBOLS[halogen],
    count: parsePrefix(halogenPrefix) ?? 1,
  }));
  const halogenCount = halogens.reduce((sum, { count }) => sum + count, 0);
  const hydrogenCount = 2 * chainLength + (cyclo ? 0 : 2) - halogenCount;
  if (hydrogenCount < 0) {
    return null;
  }
  return [
    { symbol: SYMBOLS[stem], count: chainLength },
    { symbol: 'H', count: hydrogenCount },
    ...halogens,
  ]
    .filter(({ count }) => count > 0)
    .map(({ symbol, count }) => symbol + formatCount(count))
    .join('');
}
