import { createCompositionLikelihood, getMolarMassLikelihood } from './likelihoods';
import { createFormulaPrior } from './createFormulaPrior';
import { listAtomRatios } from './listAtomRatios';
import type { Component, FormulaCandidate, Measurement } from './types';

/** The weight of a molar mass that is simply wrong, which then says nothing about the formula. */
const WRONG_MOLAR_MASS_WEIGHT = 0.003;
/** The weight of figures that belong to no formula: a typing error, or a mixture. */
const NO_FORMULA_WEIGHT = 0.001;
/** A molar mass matches a multiple within 5% of it, and within a quarter of an empirical unit. */
const MOLAR_MASS_TOLERANCE = 0.05;
const MULTIPLIER_TOLERANCE = 0.25;

export function getFormulaMass(counts: number[], components: Component[]): number {
  return counts.reduce(
    (sum, count, index) => sum + count * components[index].atomType.atomicMass,
    0,
  );
}

/**
 * Rounding each mole ratio to the nearest half or third fails on real molecules, and some large
 * formula always fits best. So every nearby formula is weighed by Bayes' rule: how well it explains
 * the figures, times how plausible it is. Returns the candidates with the most probable first.
 */
export function rankFormulas(
  components: Component[],
  molarMass: Measurement | null,
): FormulaCandidate[] {
  const getFormulaPrior = createFormulaPrior(components);
  const getCompositionLikelihood = createCompositionLikelihood(components);

  function weighFormula(counts: number[]): FormulaCandidate {
    const getPrior = (multiplier: number): number =>
      getFormulaPrior(counts.map(count => count * multiplier));
    const likelihood = getCompositionLikelihood(counts);
    const empiricalPrior = getPrior(1) + getPrior(2);
    if (molarMass === null) {
      return { counts, multiplier: null, probability: likelihood * empiricalPrior };
    }
    const formulaMass = getFormulaMass(counts, components);
    const multiplier = Math.max(1, Math.round(molarMass.value / formulaMass));
    const tolerance = Math.min(MOLAR_MASS_TOLERANCE * multiplier, MULTIPLIER_TOLERANCE);
    const isMatch = Math.abs(molarMass.value / formulaMass - multiplier) <= tolerance;
    const matchWeight =
      getPrior(multiplier) * getMolarMassLikelihood(molarMass, multiplier * formulaMass);
    return {
      counts,
      multiplier: isMatch ? multiplier : null,
      probability: likelihood * (matchWeight + WRONG_MOLAR_MASS_WEIGHT * empiricalPrior),
    };
  }

  const candidates = listAtomRatios(components).map(weighFormula);
  const totalWeight = candidates.reduce(
    (sum, { probability }) => sum + probability,
    NO_FORMULA_WEIGHT * (molarMass ? WRONG_MOLAR_MASS_WEIGHT : 1),
  );
  return candidates
    .map(candidate => ({ ...candidate, probability: candidate.probability / totalWeight }))
    .sort((left, right) => right.probability - left.probability);
}
