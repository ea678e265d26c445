export {
  balanceEquation,
  type BalanceResult,
  type BalanceSuccess,
} from './balancing/balanceEquation';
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
export { CHARGE_LABEL } from './balancing/buildMatrix';
export { classifyReaction } from './classifyReaction';
export { getAtomBalance, type BalanceRow } from './getAtomBalance';
export { getBalancingSteps } from './getBalancingSteps';
export { getSymbolTable } from './getSymbolTable';
export { previewEquation, type PreviewTerm } from './previewEquation';
export { suggestRereading } from './suggestions/suggestRereading';
