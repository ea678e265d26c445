import {
  getFormationValues,
  type FormationValues,
  type MissingDataCause,
  type ThermochemicalSpecies,
} from './getFormationValues';

/** Standard changes at 25 °C, per mole of reaction as balanced. */
export interface ReactionEnthalpy {
  enthalpyKj: number;
  /** Null when a species has no tabulated entropy; gibbsEnergyKj is then null too. */
  entropyJPerK: number | null;
  gibbsEnergyKj: number | null;
  /** In the order of the species passed in. */
  species: FormationValues[];
}

type MissingSpecies = MissingDataCause & { speciesIndex: number };

export type ReactionEnthalpyResult =
  ({ ok: true } & ReactionEnthalpy) | { ok: false; missingSpecies: MissingSpecies[] };

const STANDARD_TEMPERATURE_K = 298.15;

/** Products minus reactants. Rounding removes the binary residue of terms that cancel. */
function sumOverReaction(species: ThermochemicalSpecies[], molarValues: number[]): number {
  const sum = species.reduce(
    (total, { side, coefficient }, index) =>
      total + (side === 'product' ? coefficient : -coefficient) * molarValues[index],
    0,
  );
  return Math.round(sum * 1e6) / 1e6;
}

/** Applies Hess's law. The heat for given amounts is enthalpyKj times the extent in mol. */
export function computeReactionEnthalpy(species: ThermochemicalSpecies[]): ReactionEnthalpyResult {
  const formationValues: FormationValues[] = [];
  const missingSpecies: MissingSpecies[] = [];
  species.map(getFormationValues).forEach((values, speciesIndex) => {
    if ('reason' in values) {
      missingSpecies.push({ ...values, speciesIndex });
    } else {
      formationValues.push(values);
    }
  });
  if (missingSpecies.length > 0) {
    return { ok: false, missingSpecies };
  }

  const enthalpies = formationValues.map(values => values.formationEnthalpyKjPerMol);
  const entropies = formationValues.map(values => values.entropyJPerMolK);
  const enthalpyKj = sumOverReaction(species, enthalpies);
  const entropyJPerK = entropies.every(entropy => entropy !== null)
    ? sumOverReaction(species, entropies)
    : null;
  const gibbsEnergyKj =
    entropyJPerK === null ? null : enthalpyKj - (STANDARD_TEMPERATURE_K * entropyJPerK) / 1000;
  return { ok: true, enthalpyKj, entropyJPerK, gibbsEnergyKj, species: formationValues };
}
