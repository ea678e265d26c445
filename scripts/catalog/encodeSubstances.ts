import {
  DATA_SOURCES,
  type EncodedSubstance,
  FLAGS,
  PHASES,
  SOURCED_PROPERTIES,
  STATES,
} from '../../src/api/catalog/decodeSubstances';
import type { Substance } from '../../src/utils/catalog/types';

function encodeSubstance(substance: Substance): EncodedSubstance {
  const flags =
    (substance.isDefaultIsomer ? FLAGS.isDefaultIsomer : 0) |
    (substance.sublimes ? FLAGS.sublimes : 0) |
    (substance.decomposesOn === 'melting' ? FLAGS.decomposesOnMelting : 0) |
    (substance.decomposesOn === 'boiling' ? FLAGS.decomposesOnBoiling : 0);
  const sourceDigits = SOURCED_PROPERTIES.map(property => {
    const source = substance.sources[property];
    return source === undefined ? '-' : DATA_SOURCES.indexOf(source);
  });
  const row: EncodedSubstance = [
    [substance.name, ...substance.synonyms].join('|'),
    substance.formula,
    substance.molarMass,
    substance.id,
    STATES.indexOf(substance.stateAt25C),
    substance.meltingPointC,
    substance.boilingPointC,
    substance.densityValue,
    flags,
    sourceDigits.join(''),
  ];
  const thermochemistry = PHASES.flatMap(phase => [
    substance.thermochemistry[phase]?.formationEnthalpyKjPerMol ?? null,
    substance.thermochemistry[phase]?.entropyJPerMolK ?? null,
  ]);
  if (substance.elementSymbol !== null || thermochemistry.some(value => value !== null)) {
    row.push(thermochemistry, substance.elementSymbol);
  }
  return row;
}

export function encodeSubstances(substances: Substance[]): EncodedSubstance[] {
  return substances.map(encodeSubstance);
}
