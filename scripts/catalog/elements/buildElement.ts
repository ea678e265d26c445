import pubChemElements from 'periodic-table-data/periodicTableData.json';
import type { Element } from '../../../src/utils/catalog/types';
import { roundToDecimals, roundToSignificantFigures } from '../units';
import { countElectronsPerShell, normalizeConfiguration } from './electronConfiguration';
import { getBulkProperties } from './getBulkProperties';
import { FIRST_UNCHARACTERIZED_ATOMIC_NUMBER, getTablePosition } from './getTablePosition';
import type { MendeleevElement } from './readMendeleevElements';

const KJ_PER_MOL_PER_EV = 96.485;
const IUPAC_NAMES: Record<string, string> = { Al: 'Aluminium', Cs: 'Caesium' };
/** Radioactive, but with a characteristic terrestrial isotopic composition. */
const RADIOELEMENTS_WITH_STANDARD_WEIGHT = ['Th', 'Pa', 'U'];
/** The listed affinities are early figures or bounds that later work disputes severalfold. */
const DISPUTED_AFFINITIES = ['Pr', 'Nd', 'Eu', 'Tb', 'Dy', 'Tm', 'Hf'];
/** From polonium on, the listed affinities are calculated. */
const LAST_MEASURED_AFFINITY_ATOMIC_NUMBER = 83;
/** From rutherfordium on, the listed ionization energies are calculated. */
const LAST_MEASURED_IONIZATION_ATOMIC_NUMBER = 103;
/** mendeleev's year is not that of the first identification; PubChem's is used. */
const MISDATED_DISCOVERIES = ['He', 'Co', 'Se', 'Y', 'Nd', 'Os', 'Ir', 'Rn', 'Am', 'Fm', 'Nh'];
/** PubChem's mass number is used: mendeleev's own half-lives show it to be the longest-lived. */
const OUTDATED_MASS_NUMBERS = ['Lr', 'Sg', 'Bh', 'Mt', 'Rg', 'Mc'];

function getElectronAffinity(source: MendeleevElement): number | null {
  const { symbol, atomicNumber, electronAffinityEv } = source;
  const isMeasured =
    atomicNumber <= LAST_MEASURED_AFFINITY_ATOMIC_NUMBER && !DISPUTED_AFFINITIES.includes(symbol);
  // A negative affinity means that no stable anion exists.
  return isMeasured && electronAffinityEv !== null && electronAffinityEv > 0
    ? roundToDecimals(electronAffinityEv * KJ_PER_MOL_PER_EV, 1)
    : null;
}

function getIonizationEnergy({
  atomicNumber,
  ionizationEnergyEv,
}: MendeleevElement): number | null {
  return atomicNumber <= LAST_MEASURED_IONIZATION_ATOMIC_NUMBER && ionizationEnergyEv !== null
    ? roundToSignificantFigures(ionizationEnergyEv * KJ_PER_MOL_PER_EV, 4)
    : null;
}

/** A state is main when either source says so: mendeleev alone would omit Cu(I) and Mn(III). */
function getOxidationStates(
  source: MendeleevElement,
  pubChemStates: string,
): Pick<Element, 'oxidationStates' | 'rareOxidationStates'> {
  if (source.atomicNumber >= FIRST_UNCHARACTERIZED_ATOMIC_NUMBER) {
    return { oxidationStates: [], rareOxidationStates: [] };
  }
  // PubChem writes observed positive states with a plus sign, and predicted ones without.
  const mainStates = new Set([
    ...(pubChemStates.match(/[+-]\d|^0$/g) ?? []).map(Number),
    ...source.oxidationStates.filter(state => state.isMain).map(state => state.value),
  ]);
  return {
    oxidationStates: [...mainStates].sort((left, right) => left - right),
    rareOxidationStates: source.oxidationStates
      .map(state => state.value)
      .filter(value => !mainStates.has(value))
      .sort((left, right) => left - right),
  };
}

export function buildElement(source: MendeleevElement): Element {
  const { atomicNumber, symbol, atomicWeight } = source;
  const pubChemElement = pubChemElements[atomicNumber - 1];
  const hasStandardAtomicWeight =
    !source.isRadioactive || RADIOELEMENTS_WITH_STANDARD_WEIGHT.includes(symbol);
  const massNumber = Math.round(
    OUTDATED_MASS_NUMBERS.includes(symbol) ? pubChemElement.atomicMass : atomicWeight,
  );
  const electronConfiguration = normalizeConfiguration(source.configuration);
  return {
    atomicNumber,
    symbol,
    name: IUPAC_NAMES[symbol] ?? source.name,
    atomicMass: hasStandardAtomicWeight ? atomicWeight : massNumber,
    hasStandardAtomicWeight,
    electronegativity: pubChemElement.electronegativity,
    electronAffinity: getElectronAffinity(source),
    ionizationEnergy: getIonizationEnergy(source),
    atomicRadiusPm: source.covalentRadiusPm === null ? null : Math.round(source.covalentRadiusPm),
    ...getTablePosition(source),
    electronConfiguration,
    electronsPerShell: countElectronsPerShell(electronConfiguration),
    ...getOxidationStates(source, pubChemElement.oxidationStates ?? ''),
    naturalIsotopes: source.isotopes.map(({ massNumber, abundancePercent }) => ({
      massNumber,
      abundancePercent: roundToDecimals(abundancePercent, 6),
    })),
    discoveryYear: MISDATED_DISCOVERIES.includes(symbol)
      ? Number(pubChemElement.yearDiscovered)
      : source.discoveryYear,
    ...getBulkProperties(source, pubChemElement.density),
  };
}
