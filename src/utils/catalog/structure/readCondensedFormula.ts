/**
 * Reads the connectivity of a condensed formula such as CH3CH(OH)CH3. Each atom bonds to the last
 * one with a free valence. A misreading breaks some valence, and so matches no real substance.
 */
import { connectAtoms, type StructureAtom } from './hashStructure';

interface OpenAtom extends StructureAtom {
  freeValence: number;
}

// Sulfur has 4 so that the O of CH3SOCH3 is read as doubly bonded.
const VALENCES: Record<string, number> = { C: 4, S: 4, N: 3, O: 2, F: 1, Cl: 1, Br: 1, I: 1 };
const MAX_ATOM_COUNT = 60;
const GROUP = String.raw`\((?:[^()]|\([^()]*\))+\)`;
/** A unit and its count. C3H7 and the like say nothing about their carbon skeleton. */
const TOKEN = new RegExp(String.raw`^(C6H5(?!\d)|C2H5(?!\d)|Cl|Br|C(?!\d)|[HSNOFI]|${GROUP})(\d?)`);

/** Rewrites the groups that are written backwards, or that repeat along the chain. */
function expandShorthands(formula: string): string {
  return formula
    .replace(/\[/g, '(')
    .replace(/]/g, ')')
    .replace(/\((CH2|CHOH)\)(\d\d?)/g, (_, unit: string, count: string) => unit.repeat(+count))
    .replace(/(^|[^C])(?:OOC|O2C)(?![Hl\d])/g, '$1OC(O)')
    .replace(/^OHC/, 'OCH');
}

function addHydrogen(atom: OpenAtom, count: number): void {
  atom.hydrogenCount += count;
  atom.freeValence -= count;
}

function createAtom(symbol: string, hydrogenCount = 0): OpenAtom {
  return { symbol, hydrogenCount, freeValence: VALENCES[symbol] - hydrogenCount, neighbors: [] };
}

function addBond(left: OpenAtom, right: OpenAtom, order = 1): void {
  connectAtoms(left, right);
  left.freeValence -= order;
  right.freeValence -= order;
}

function findLastOpenAtom(atoms: OpenAtom[]): OpenAtom | undefined {
  return atoms.filter(atom => atom.freeValence > 0).pop();
}

/** The unit's atoms; it bonds to a preceding atom through the first. */
function readUnit(unit: string): OpenAtom[] | null {
  if (unit === 'C2H5') {
    return readChain('CH2CH3');
  }
  if (unit === 'C6H5') {
    const ring = [0, 1, 1, 1, 1, 1].map(hydrogenCount => createAtom('C', hydrogenCount));
    ring.forEach((atom, index) => addBond(atom, ring[(index + 1) % 6], 1 + (index % 2)));
    return ring;
  }
  return unit.startsWith('(') ? readChain(unit.slice(1, -1)) : [createAtom(unit)];
}

/** The oxygen of C(O), of CO with room for two more bonds, and of NO2 or SO2 ends its branch. */
function getBondOrder(parent: OpenAtom, unit: string, count: number): number {
  const isOxo = parent.freeValence >= 3 || (count > 1 && parent.symbol !== 'C');
  return unit === '(O)' || (unit === 'O' && isOxo) ? 2 : 1;
}

function readChain(text: string): OpenAtom[] | null {
  const atoms: OpenAtom[] = [];
  const chain: OpenAtom[] = [];
  // In H2N, Cl3C and (CH3)2CH, what precedes the first atom of the chain bonds to that atom.
  const leadingAtoms: OpenAtom[] = [];
  let leadingHydrogenCount = 0;
  let parent: OpenAtom | undefined;
  let hydrogenCarrier: OpenAtom | undefined;

  for (let rest = text; rest !== '';) {
    const match = TOKEN.exec(rest);
    if (!match) {
      return null;
    }
    const [token, unit, countText] = match;
    const count = Number(countText || 1);
    const isGroup = unit.startsWith('(');
    rest = rest.slice(token.length);
    if (unit === 'H') {
      if (hydrogenCarrier) {
        addHydrogen(hydrogenCarrier, count);
      } else {
        leadingHydrogenCount += count;
      }
      continue;
    }
    parent = findLastOpenAtom(chain) ?? parent;
    for (let index = 0; index < count; index++) {
      const unitAtoms = readUnit(unit);
      if (!unitAtoms?.length || atoms.push(...unitAtoms) > MAX_ATOM_COUNT) {
        return null;
      }
      const [head] = unitAtoms;
      if (parent) {
        addBond(parent, head, getBondOrder(parent, unit, count));
      } else if (isGroup || count > 1) {
        leadingAtoms.push(findLastOpenAtom(unitAtoms) ?? head);
        continue;
      } else {
        leadingAtoms.splice(0).forEach(atom => addBond(atom, head));
        addHydrogen(head, leadingHydrogenCount);
      }
      hydrogenCarrier = isGroup ? parent : head;
      if (!isGroup) {
        chain.push(head);
      }
    }
  }
  // (COOH)2
  if (leadingAtoms.length === 2) {
    addBond(leadingAtoms[0], leadingAtoms[1]);
  }
  return atoms;
}

/** Null when formula has an element or a group whose bonds are not known. */
export function readCondensedFormula(formula: string): StructureAtom[] | null {
  return readChain(expandShorthands(formula));
}
