/** An atom other than hydrogen. Bond orders are left out, since the hydrogen counts imply them. */
export interface StructureAtom {
  symbol: string;
  hydrogenCount: number;
  neighbors: StructureAtom[];
}

export const UNKNOWN_STRUCTURE = 0;
/** Keeps a hash within the integers that Hermes stores in 4 bytes. */
const HASH_MASK = 0x3fffffff;

/** The finalizer of MurmurHash3. */
function mixBits(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return hash ^ (hash >>> 16);
}

export function connectAtoms(left: StructureAtom, right: StructureAtom): void {
  left.neighbors.push(right);
  right.neighbors.push(left);
}

/**
 * A Weisfeiler–Lehman hash: equal for the same connectivity in any atom order, and different
 * between constitutional isomers. Stereoisomers share it.
 */
export function hashStructure(atoms: StructureAtom[]): number {
  const neighborIndexes = atoms.map(atom => atom.neighbors.map(other => atoms.indexOf(other)));
  let labels = atoms.map(atom => mixBits(parseInt(`${atom.symbol}${atom.hydrogenCount}`, 36)));
  for (let round = 0; round < atoms.length / 2; round++) {
    const previousLabels = labels;
    labels = previousLabels.map((label, index) =>
      mixBits(
        neighborIndexes[index].reduce((sum, other) => sum + previousLabels[other], 31 * label),
      ),
    );
  }
  return labels.reduce((sum, label) => sum + label, 0) & HASH_MASK;
}
