import type { Element, ElementCategory } from '../catalog/types';
import { formatReferenceValue, formatSuperscript, MISSING_VALUE } from './formatNumber';

const ATOMIC_MASS_DECIMALS = 3;

/** Short enough for a legend. */
export const CATEGORY_LABELS: Record<ElementCategory, string> = {
  alkali: 'Alkali metal',
  'alkaline-earth': 'Alkaline earth',
  transition: 'Transition metal',
  'post-transition': 'Post-transition',
  metalloid: 'Metalloid',
  nonmetal: 'Nonmetal',
  halogen: 'Halogen',
  'noble-gas': 'Noble gas',
  lanthanide: 'Lanthanide',
  actinide: 'Actinide',
  unknown: 'Unknown',
};

export const CATEGORY_NAMES: Record<ElementCategory, string> = {
  ...CATEGORY_LABELS,
  'alkaline-earth': 'Alkaline earth metal',
  'post-transition': 'Post-transition metal',
  unknown: 'Unknown category',
};

/** Abridged as on a printed table. Brackets mark the mass number of a long-lived isotope. */
export function formatAtomicMass({ atomicMass, hasStandardAtomicWeight }: Element): string {
  return hasStandardAtomicWeight
    ? formatReferenceValue(Number(atomicMass.toFixed(ATOMIC_MASS_DECIMALS)))
    : `[${atomicMass}]`;
}

/** The lanthanides and actinides have no group number. */
export function formatTablePosition({ group, period }: Element): string {
  return `${group === null ? 'f-block' : `Group ${group}`} · Period ${period}`;
}

/** "[He] 2s2 2p5" becomes "[He] 2s² 2p⁵". */
export function typesetElectronConfiguration(configuration: string): string {
  return configuration.replace(
    /(\d[spdf])(\d+)/g,
    (_, subshell: string, count: string) => subshell + formatSuperscript(Number(count)),
  );
}

export function formatOxidationStates(states: number[]): string {
  const signedStates = states.map(state => (state > 0 ? '+' : '') + formatReferenceValue(state));
  return signedStates.join(', ') || MISSING_VALUE;
}

export function formatDiscoveryYear(year: number | null): string {
  return year === null ? 'Antiquity' : String(year);
}
