import type { PhysicalProperties } from '../../../src/utils/catalog/types';
import { getStateAt25C } from '../getStateAt25C';
import { computeIdealGasDensity, convertKelvinToCelsius } from '../units';
import type { MendeleevElement } from './readMendeleevElements';

const DIATOMIC_ELEMENTS = ['H', 'N', 'O', 'F', 'Cl', 'Br', 'I'];
/** Rhombic sulfur and gray tin convert to these forms before they melt. */
const MELTING_ALLOTROPES: Record<string, string> = {
  P: 'white',
  S: 'monoclinic',
  Se: 'gray',
  Sn: 'white',
};
const UNKNOWN_PROPERTIES: PhysicalProperties = {
  stateAt25C: 'unknown',
  meltingPointC: null,
  boilingPointC: null,
  densityValue: null,
  densityUnit: 'g/cm3',
  sublimes: false,
  decomposesOn: null,
};

export function getAtomsPerMolecule(symbol: string): number {
  return DIATOMIC_ELEMENTS.includes(symbol) ? 2 : 1;
}

/** No weighable sample of the others has existed, so their listed values are predictions. */
function hasBulkSample({ symbol, atomicNumber }: MendeleevElement): boolean {
  return atomicNumber < 100 && symbol !== 'At' && symbol !== 'Fr';
}

export function getBulkProperties(
  source: MendeleevElement,
  densityGPerCm3: number | null,
): PhysicalProperties {
  const { symbol, phaseTransitions } = source;
  if (!hasBulkSample(source)) {
    return UNKNOWN_PROPERTIES;
  }
  const transition =
    phaseTransitions.find(row => row.allotrope === MELTING_ALLOTROPES[symbol]) ??
    phaseTransitions[0];
  const meltingPointC = convertKelvinToCelsius(transition.meltingPointK);
  const boilingPointC = convertKelvinToCelsius(transition.boilingPointK);
  const sublimes = transition.isSublimationPoint === 1;
  const stateAt25C = getStateAt25C(sublimes ? boilingPointC : meltingPointC, boilingPointC);
  const isGas = stateAt25C === 'gas';
  return {
    stateAt25C,
    meltingPointC,
    boilingPointC,
    densityValue: isGas
      ? computeIdealGasDensity(source.atomicWeight * getAtomsPerMolecule(symbol))
      : densityGPerCm3,
    densityUnit: isGas ? 'g/L' : 'g/cm3',
    sublimes,
    decomposesOn: null,
  };
}
