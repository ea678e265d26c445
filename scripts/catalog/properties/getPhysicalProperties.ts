import type { DataSource, Element, PhysicalState } from '../../../src/utils/catalog/types';
import type { AnalyzedFormula } from '../formulas/analyzeFormula';
import type { PropertyCorrection } from '../overrides/propertyCorrections';
import type { SourceRecord } from '../sources/types';
import type { SourcedProperties } from '../types';
import {
  computeIdealGasDensity,
  MAX_GAS_DENSITY_G_PER_CM3,
  roundToSignificantFigures,
} from '../units';
import { chooseTemperatures, listReadings, type Reading } from './chooseTemperatures';
import { inferState } from './inferState';
import { isPlausibleDensity } from './isPlausibleDensity';

interface Density {
  value: number;
  source: DataSource;
}

function chooseDensity(
  record: SourceRecord,
  state: PhysicalState,
  formula: AnalyzedFormula,
  elements: Element[],
): Density | null {
  if (state === 'gas') {
    return { value: computeIdealGasDensity(formula.molarMass), source: 'ideal-gas' };
  }
  const inorganicDensity = record.crcInorganic?.densityGPerCm3;
  const organicDensity = record.crcOrganic?.densityGPerCm3;
  if (inorganicDensity && inorganicDensity > MAX_GAS_DENSITY_G_PER_CM3) {
    return { value: roundToSignificantFigures(inorganicDensity, 5), source: 'crc-inorganic' };
  }
  // The table appends the handbook's superscript temperature to the digits: 0.7893 at 20 °C is
  // listed as 0.78932.
  return organicDensity && isPlausibleDensity(organicDensity, state, formula, elements)
    ? { value: roundToSignificantFigures(organicDensity, 4), source: 'crc-organic' }
    : null;
}

function toSourcedProperties(
  stateAt25C: PhysicalState,
  melting: Reading | null,
  boiling: Reading | null,
  density: Density | null,
): Omit<SourcedProperties, 'sublimes' | 'decomposesOn'> {
  return {
    stateAt25C,
    meltingPointC: melting?.valueC ?? null,
    boilingPointC: boiling?.valueC ?? null,
    densityValue: density?.value ?? null,
    densityUnit: stateAt25C === 'gas' ? 'g/L' : 'g/cm3',
    sources: {
      ...(melting && { meltingPoint: melting.source }),
      ...(boiling && { boilingPoint: boiling.source }),
      ...(density && { density: density.source }),
    },
  };
}

/** An element's record repeats the periodic table's values, so that the two screens agree. */
function getElementProperties(element: Element): SourcedProperties {
  const { stateAt25C, densityValue, sublimes, decomposesOn } = element;
  const toReading = (valueC: number | null): Reading | null =>
    valueC === null ? null : { valueC, source: 'mendeleev' };
  const density: Density | null =
    densityValue === null
      ? null
      : { value: densityValue, source: stateAt25C === 'gas' ? 'ideal-gas' : 'pubchem' };
  return {
    ...toSourcedProperties(
      stateAt25C,
      toReading(element.meltingPointC),
      toReading(element.boilingPointC),
      density,
    ),
    sublimes,
    decomposesOn,
  };
}

export function getPhysicalProperties(
  record: SourceRecord,
  formula: AnalyzedFormula,
  correction: PropertyCorrection,
  elements: Element[],
): SourcedProperties {
  if (record.element) {
    return getElementProperties(record.element);
  }

  const chosen = chooseTemperatures(record, formula.atomCounts);
  const applyCorrection = (
    transition: 'meltingPointC' | 'boilingPointC',
    source: DataSource | null | undefined,
    reading: Reading | null,
  ): Reading | null =>
    source === undefined
      ? reading
      : (listReadings(record, transition).find(candidate => candidate.source === source) ?? null);
  const melting = applyCorrection('meltingPointC', correction.meltingPointSource, chosen.melting);
  const boiling = applyCorrection('boilingPointC', correction.boilingPointSource, chosen.boiling);
  const temperatures = {
    meltingPointC: melting?.valueC ?? null,
    boilingPointC: boiling?.valueC ?? null,
  };
  const state = correction.state ?? inferState(record, formula, temperatures, elements);
  const density = correction.hasWrongDensity
    ? null
    : chooseDensity(record, state, formula, elements);
  return {
    ...toSourcedProperties(state, melting, boiling, density),
    sublimes: correction.sublimes ?? false,
    decomposesOn: correction.decomposesOn ?? null,
  };
}
