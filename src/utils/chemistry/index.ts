export { balanceEquation, type BalanceResult } from './balancing/balanceEquation';
export type { EquationError, ErrorCause, Suggestion, SuggestionKind } from './equationError';
export { getHillFormula } from './getHillFormula';
export { findFormulaReadings, parseFormula, type FormulaResult } from './parsing/parseFormula';
export {
  computeReactionEnthalpy,
  type MissingSpecies,
  type ReactionEnthalpy,
  type ReactionEnthalpyResult,
} from './thermochemistry/computeReactionEnthalpy';
export { computeStoichiometry } from './stoichiometry/computeStoichiometry';
