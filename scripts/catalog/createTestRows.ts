import type { CrcConstants, Identity } from './sources/types';

export function createCrcRow(name: string, values: Partial<CrcConstants> = {}): CrcConstants {
  return {
    name,
    meltingPointC: null,
    boilingPointC: null,
    densityGPerCm3: null,
    hasRefractiveIndex: false,
    ...values,
  };
}

export function createIdentity(hillFormula: string, smiles: string, names: string[]): Identity {
  return { pubChemId: null, hillFormula, smiles, iupacName: '', names, isIndustrial: false };
}
