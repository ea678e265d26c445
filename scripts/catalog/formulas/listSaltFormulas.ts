import type { Ion } from './ions';
import { formatCount } from './numerals';
import type { NameTerm, SaltName } from './parseSaltName';

type CountedIon = Ion & { count: number };

interface SaltFormulas {
  /** Charge-neutral and in lowest terms, smallest first. */
  neutral: string[];
  /** Any other ratio of a binary compound or a carbonyl, as in Fe3O4, N2O4 or CaB6. */
  other: string[];
}

const MAX_BINARY_COUNT = 12;
const MAX_MIXED_COUNT = 6;
const LEADING_CATIONS = ['Li', 'Na', 'K', 'Rb', 'Cs', 'NH4'];

function listCombinations([term, ...otherTerms]: NameTerm[], maxCount: number): CountedIon[][] {
  if (term === undefined) {
    return [[]];
  }
  const counts = term.count
    ? [term.count]
    : Array.from({ length: maxCount }, (_, index) => index + 1);
  const tails = listCombinations(otherTerms, maxCount);
  return term.ions.flatMap(ion =>
    counts.flatMap(count => tails.map(tail => [{ ...ion, count }, ...tail])),
  );
}

function formatIon({ formula, count }: CountedIon): string {
  const needsParentheses = count > 1 && !/^[A-Z][a-z]?$|^\[/.test(formula);
  return needsParentheses ? `(${formula})${count}` : formula + formatCount(count);
}

/** Alkali and ammonium lead the cations, oxide leads the anions, and hydroxide comes last. */
function getWritingOrder(ion: CountedIon, isCation: boolean): number {
  if (isCation) {
    return LEADING_CATIONS.includes(ion.formula) ? 0 : 1;
  }
  return { O: 2, OH: 4 }[ion.formula] ?? 3;
}

function formatSalt(ions: CountedIon[], cationCount: number): string {
  if (ions.length === 2 && ions[1].formula.endsWith('COO') && ions[1].count === 1) {
    return ions[1].formula + formatIon(ions[0]);
  }
  return ions
    .map((ion, index) => ({ ion, order: getWritingOrder(ion, index < cationCount) }))
    .sort((left, right) => left.order - right.order)
    .map(({ ion }) => formatIon(ion))
    .join('');
}

function sumOver(ions: CountedIon[], getValue: (ion: CountedIon) => number): number {
  return ions.reduce((sum, ion) => sum + getValue(ion), 0);
}

function isNeutralInLowestTerms(ions: CountedIon[]): boolean {
  const hasCommonFactor = [2, 3, 5, 7, 11].some(prime =>
    ions.every(ion => ion.count % prime === 0),
  );
  return !hasCommonFactor && sumOver(ions, ion => ion.charge * ion.count) === 0;
}

export function listSaltFormulas({ cations, anions }: SaltName): SaltFormulas {
  const terms = [...cations, ...anions];
  const isBinary = terms.length === 2;
  const hasFreeRatio =
    isBinary && anions[0].ions.every(ion => /^[A-Z][a-z]?$|^CO$/.test(ion.formula));
  const combinations = listCombinations(terms, isBinary ? MAX_BINARY_COUNT : MAX_MIXED_COUNT);
  const formatAll = (selection: CountedIon[][]): string[] => [
    ...new Set(
      selection
        .sort((left, right) => sumOver(left, ion => ion.count) - sumOver(right, ion => ion.count))
        .map(ions => formatSalt(ions, cations.length)),
    ),
  ];
  return {
    neutral: formatAll(combinations.filter(isNeutralInLowestTerms)),
    other: hasFreeRatio
      ? formatAll(combinations.filter(ions => !isNeutralInLowestTerms(ions)))
      : [],
  };
}
