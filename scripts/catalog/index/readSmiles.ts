import {
  connectAtoms,
  type StructureAtom,
} from '../../../src/utils/catalog/structure/hashStructure';

const BOND_ORDERS: Record<string, number | undefined> = { '=': 2, '#': 3, '/': 1, '\\': 1 };
/** The valences of the atoms that SMILES writes without brackets. */
const VALENCES: Record<string, number[] | undefined> = {
  B: [3],
  C: [4],
  N: [3, 5],
  O: [2],
  P: [3, 5],
  S: [2, 4, 6],
  F: [1],
  Cl: [1],
  Br: [1],
  I: [1],
};
const TOKEN = /\[[^\]]*]|Cl|Br|%\d\d|./g;
const BRACKET_ATOM = /^\[([A-Z][a-z]?)@*(H\d?)?(?:[+-]\d?)?]$/;
const RING_LABEL = /^%?\d+$/;

interface SmilesAtom extends StructureAtom {
  bondOrderSum: number;
  /** Empty for a bracket atom, whose hydrogen is explicit. */
  valences: number[];
}

function readAtom(token: string): SmilesAtom | null {
  const [, symbol = token, hydrogenText] = BRACKET_ATOM.exec(token) ?? [];
  const valences = symbol === token ? VALENCES[symbol] : [];
  const hydrogenCount = hydrogenText ? Number(hydrogenText.slice(1) || 1) : 0;
  return valences ? { symbol, hydrogenCount, neighbors: [], bondOrderSum: 0, valences } : null;
}

function addBond(left: SmilesAtom, right: SmilesAtom, order: number): void {
  connectAtoms(left, right);
  left.bondOrderSum += order;
  right.bondOrderSum += order;
}

/** Reads one molecule in Kekulé form, as PubChem writes it. Null for a salt or an isotope. */
export function readSmiles(smiles: string): SmilesAtom[] | null {
  const atoms: SmilesAtom[] = [];
  const branchPoints: SmilesAtom[] = [];
  const openRings = new Map<string, { atom: SmilesAtom; order: number }>();
  let previousAtom: SmilesAtom | undefined;
  let order = 1;

  for (const token of smiles.match(TOKEN) ?? []) {
    if (previousAtom && token === '(') {
      branchPoints.push(previousAtom);
    } else if (token === ')') {
      previousAtom = branchPoints.pop();
    } else if (previousAtom && RING_LABEL.test(token)) {
      const ring = openRings.get(token);
      if (ring) {
        addBond(ring.atom, previousAtom, Math.max(order, ring.order));
        openRings.delete(token);
      } else {
        openRings.set(token, { atom: previousAtom, order });
      }
    } else if (!(token in BOND_ORDERS)) {
      const atom = readAtom(token);
      if (!atom) {
        return null;
      }
      if (previousAtom) {
        addBond(previousAtom, atom, order);
      }
      atoms.push(atom);
      previousAtom = atom;
    }
    order = BOND_ORDERS[token] ?? 1;
  }
  for (const atom of atoms) {
    const valence = atom.valences.find(candidate => candidate >= atom.bondOrderSum);
    atom.hydrogenCount += valence === undefined ? 0 : valence - atom.bondOrderSum;
  }
  return atoms.length > 0 ? atoms : null;
}
