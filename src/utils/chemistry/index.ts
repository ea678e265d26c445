export { balanceEquation, type BalanceSuccess } from './balancing/balanceEquation';
export type { EquationError, Suggestion } from './equationError';
export { getHillFormula } from './getHillFormula';
export { findFormulaReadings, parseFormula } from './parsing/parseFormula';
export {
  computeReactionEnthalpy,
  type ReactionEnthalpy,
} from './thermochemistry/computeReactionEnthalpy';
export { computeStoichiometry } from './stoichiometry/computeStoichiometry';
export { classifyReaction } from './classifyReaction';
export { getAtomBalance } from './getAtomBalance';
export { getBalancingSteps } from './getBalancingSteps';
export { getSymbolTable } from './getSymbolTable';
export { previewEquation, type PreviewTerm } from './previewEquation';
export { suggestRereading } from './suggestions/suggestRereading';
