import type { EquationErrorKind, SourceRange } from './types';

const KIND_BY_CAUSE = {
  unknown_symbol: 'unknown_element',
  unknown_name: 'unknown_element',
  unclosed_bracket: 'unmatched_parenthesis',
  unopened_bracket: 'unmatched_parenthesis',
  missing_arrow: 'missing_arrow',
  empty_input: 'syntax',
  several_arrows: 'syntax',
  missing_reactants: 'syntax',
  missing_products: 'syntax',
  missing_formula: 'syntax',
  missing_plus: 'syntax',
  unexpected_character: 'syntax',
  space_in_formula: 'syntax',
  invalid_charge: 'syntax',
  invalid_number: 'syntax',
  variable_count: 'syntax',
  unknown_state: 'syntax',
  oxidation_state: 'syntax',
  upper_case_symbol: 'ambiguous',
  mistyped_chlorine: 'syntax',
  mistyped_liquid_state: 'syntax',
  missing_punctuation: 'syntax',
  group_abbreviation: 'syntax',
  acronym: 'syntax',
  isomer_prefix: 'syntax',
  equation_too_long: 'limit_exceeded',
  formula_too_long: 'limit_exceeded',
  too_many_species: 'limit_exceeded',
  nesting_too_deep: 'limit_exceeded',
  number_too_large: 'limit_exceeded',
  ambiguous_arrow: 'ambiguous',
  ambiguous_case: 'ambiguous',
  ambiguous_charge: 'ambiguous',
  ambiguous_multiplier: 'ambiguous',
  ambiguous_name: 'ambiguous',
  ambiguous_period: 'ambiguous',
  ambiguous_state: 'ambiguous',
  zero_for_oxygen: 'zero_for_oxygen',
  element_only_in_reactants: 'unbalanceable',
  element_only_in_products: 'unbalanceable',
  charge_differs: 'unbalanceable',
  no_solution: 'unbalanceable',
  species_on_both_sides: 'multiple_solutions',
  independent_reactions: 'multiple_solutions',
  zero_coefficient: 'non_participating_species',
  negative_coefficient: 'non_participating_species',
} as const satisfies Record<string, EquationErrorKind>;

export type ErrorCause = keyof typeof KIND_BY_CAUSE;

export type SuggestionKind =
  | 'correction'
  | 'acidic_completion'
  | 'basic_completion'
  | 'electron_completion'
  | 'water_completion'
  | 'species_removed'
  | 'species_moved'
  | 'separate_reaction'
  | 'oxygen_release'
  | 'smallest_balance'
  | 'other_balance';

export interface Suggestion {
  kind: SuggestionKind;
  /** A whole equation that parses. */
  inputText: string;
}

export interface EquationError {
  kind: EquationErrorKind;
  cause: ErrorCause;
  /** The symbols, formulas or characters that the cause refers to. */
  subjects: string[];
  /** Null when the error concerns the equation as a whole. */
  range: SourceRange | null;
  suggestions: Suggestion[];
}

export interface Failure {
  ok: false;
  error: EquationError;
}

export function getErrorKind(cause: ErrorCause): EquationErrorKind {
  return KIND_BY_CAUSE[cause];
}

export function createFailure(
  cause: ErrorCause,
  range: SourceRange | null = null,
  subjects: string[] = [],
): Failure {
  return {
    ok: false,
    error: { kind: getErrorKind(cause), cause, subjects, range, suggestions: [] },
  };
}
