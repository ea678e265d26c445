/** In mol/L and L. */
export interface Dilution {
  stockConcentration: number;
  stockVolume: number;
  finalConcentration: number;
  finalVolume: number;
}

export type DilutionRefusal = 'concentration_rises' | 'volume_falls';

type DilutionResult =
  | { ok: true; dilution: Dilution; dilutionFactor: number }
  | { ok: false; refusal: DilutionRefusal };

/** Rounding keeps equal quantities in different units at a ratio of exactly 1. */
function getRatio(numerator: number, denominator: number): number {
  return Number((numerator / denominator).toPrecision(12));
}

/** Solves c₁V₁ = c₂V₂ for the one missing quantity. Returns null unless exactly three are known. */
export function completeDilution(known: Partial<Dilution>): DilutionResult | null {
  const {
    stockConcentration = 0,
    stockVolume = 0,
    finalConcentration = 0,
    finalVolume = 0,
  } = known;
  const values = [stockConcentration, stockVolume, finalConcentration, finalVolume];
  if (values.filter(value => value === 0).length !== 1) {
    return null;
  }
  const hasBothVolumes = stockVolume > 0 && finalVolume > 0;
  const dilutionFactor = hasBothVolumes
    ? getRatio(finalVolume, stockVolume)
    : getRatio(stockConcentration, finalConcentration);
  if (dilutionFactor < 1) {
    return { ok: false, refusal: hasBothVolumes ? 'volume_falls' : 'concentration_rises' };
  }
  const dilution = {
    stockConcentration: stockConcentration || finalConcentration * dilutionFactor,
    stockVolume: stockVolume || finalVolume / dilutionFactor,
    finalConcentration: finalConcentration || stockConcentration / dilutionFactor,
    finalVolume: finalVolume || stockVolume * dilutionFactor,
  };
  return { ok: true, dilution, dilutionFactor };
}
