import type { EncodedSubstances, SharedFields } from '../../src/api/catalog/decodeSubstances';
import type { Phase, Substance } from '../../src/utils/catalog/types';

const PHASES: Phase[] = ['solid', 'liquid', 'gas'];

function getSharedFields(substance: Substance): SharedFields {
  const { stateAt25C, isDefaultIsomer, sublimes, decomposesOn, elementSymbol, sources } = substance;
  return { stateAt25C, isDefaultIsomer, sublimes, decomposesOn, elementSymbol, sources };
}

function encodeThermochemistry(
  { thermochemistry }: Substance,
  rank: number,
): EncodedSubstances['thermochemistry'] {
  return PHASES.flatMap(phase => {
    const values = thermochemistry[phase];
    return values ? [[rank, phase, values.formationEnthalpyKjPerMol, values.entropyJPerMolK]] : [];
  });
}

export function encodeSubstances(substances: Substance[]): EncodedSubstances {
  const sharedTexts = substances.map(substance => JSON.stringify(getSharedFields(substance)));
  const distinctTexts = [...new Set(sharedTexts)];
  return {
    names: substances.map(({ name, synonyms }) => [name, ...synonyms].join('|')),
    formulas: substances.map(substance => substance.formula),
    molarMasses: substances.map(substance => substance.molarMass),
    casNumbers: substances.map(substance => substance.id),
    meltingPointsC: substances.map(substance => substance.meltingPointC),
    boilingPointsC: substances.map(substance => substance.boilingPointC),
    densityValues: substances.map(substance => substance.densityValue),
    sharedFieldIndexes: sharedTexts.map(text => distinctTexts.indexOf(text)),
    sharedFields: distinctTexts.map(text => JSON.parse(text)),
    thermochemistry: substances.flatMap(encodeThermochemistry),
  };
}
