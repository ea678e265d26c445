/** In g, L and mol/L. */
export interface Solution {
  mass: number;
  volume: number;
  concentration: number;
}

/** Computes the one missing quantity. Returns null unless exactly two are known. */
export function completeSolution(known: Partial<Solution>, molarMass: number): Solution | null {
  const { mass, volume, concentration } = known;
  if (!mass && volume && concentration) {
    return { mass: concentration * volume * molarMass, volume, concentration };
  }
  if (mass && !volume && concentration) {
    return { mass, volume: mass / molarMass / concentration, concentration };
  }
  if (mass && volume && !concentration) {
    return { mass, volume, concentration: mass / molarMass / volume };
  }
  return null;
}
