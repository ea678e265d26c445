import type { Element } from '../../catalog/types';
import { isMetal } from '../isMetal';
import { isCommonIon, isMonatomic } from './commonIons';
import type { Formula } from './types';

/** The oxidation states that these elements keep when bound to a metal. */
const LIGAND_STATES: Record<string, number[] | undefined> = {
  H: [1],
  O: [-2],
  F: [-1],
  Cl: [-1],
  Br: [-1],
  I: [-1],
};
const MAX_USUAL_CHARGE = 4;
// Bounds the number of sums that fitsOxidationStates enumerates.
const MAX_ELEMENT_COUNT = 6;

function fitsOxidationStates(ion: Formula, getStates: (element: Element) => number[]): boolean {
  if (ion.atoms.length === 1) {
    return isMonatomic(ion) && getStates(ion.atoms[0].type.element).includes(ion.charge);
  }
  let charges = [0];
  for (const { type, count } of ion.atoms) {
    const states = LIGAND_STATES[type.element.symbol] ?? getStates(type.element);
    const sums = charges.flatMap(charge => states.map(state => charge + state * Number(count)));
    charges = [...new Set(sums)];
  }
  return charges.includes(ion.charge);
}

/** Decides by how formulas are written, where that is enough. */
function chooseByConvention(asCount: Formula, asCharge: Formula): Formula | null {
  const [, unit, digits] = /(\D?)(\d*)\^.$/.exec(asCount.formula) ?? ['', '', ''];
  const { C: carbonCount = 0, H: hydrogenCount = 0 } = asCount.atomCounts;
  if (/^\([^()]+\)\d\^/.test(asCount.formula)) {
    return asCharge; // (SO4)2-
  }
  if (digits.length === 1) {
    const hasMetal = asCount.atoms.some(({ type }) => isMetal(type.element));
    return asCount.atoms.length > 1 && !hasMetal ? asCount : null; // CH3NH3+
  }
  if (/^1\d$/.test(digits) || (unit === 'H' && hydrogenCount <= 2 * carbonCount + 4)) {
    return asCount; // C6H13+, C12H25-
  }
  return Math.abs(asCharge.charge) <= MAX_USUAL_CHARGE ? asCharge : null; // Fe(CN)63-
}

/**
 * Chooses between the readings of a digit before a sign: as the end of the count (NH4+) or as the
 * size of the charge (Fe3+). Returns both when neither is clearly meant.
 */
export function findPlausibleIons(asCount: Formula, asCharge: Formula): Formula[] {
  const ions = [asCharge, asCount];
  const commonIons = ions.filter(isCommonIon);
  if (commonIons.length > 0) {
    return commonIons;
  }
  const conventionalIon = chooseByConvention(asCount, asCharge);
  if (conventionalIon) {
    return [conventionalIon];
  }
  if (asCount.atoms.length > MAX_ELEMENT_COUNT) {
    return ions;
  }
  const inMainStates = ions.filter(ion =>
    fitsOxidationStates(ion, element => element.oxidationStates),
  );
  const inAnyState = ions.filter(ion =>
    fitsOxidationStates(ion, element =>
      element.oxidationStates.concat(element.rareOxidationStates),
    ),
  );
  return [inMainStates, inAnyState].find(matches => matches.length > 0) ?? ions;
}
