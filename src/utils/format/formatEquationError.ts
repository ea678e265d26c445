import type { EquationError, ErrorCause, SuggestionKind } from '../chemistry/equationError';
import {
  MAX_EQUATION_LENGTH,
  MAX_FORMULA_LENGTH,
  MAX_NESTING_DEPTH,
  MAX_SPECIES_COUNT,
} from '../chemistry/limits';
import { formatList } from './formatList';
import { typesetFormula } from './typesetFormula';

interface ErrorMessage {
  title: string;
  explanation: string;
}

interface MessageValues {
  /** The offending text as typed. */
  text: string;
  /** "at position 4", or "" without a range. */
  position: string;
  /** The subjects typeset and joined: "Na and Cl". */
  names: string;
  isPlural: boolean;
}

const UNMATCHED_PARENTHESIS = 'Unmatched parenthesis';
const CANNOT_BE_BALANCED = 'This equation cannot be balanced';
const SEVERAL_BALANCES = 'Several independent balances exist; split into separate reactions';
const DOES_NOT_TAKE_PART = 'A species does not take part; check the formulas';
const MAX_QUOTED_LENGTH = 24;

const MESSAGES: Record<ErrorCause, (values: MessageValues) => [string, string]> = {
  unknown_symbol: ({ text, position }) => [
    `Unknown element '${text}' ${position}`,
    'No element has this symbol. Check its spelling and its capitals, as in C or Cl.',
  ],
  unknown_name: ({ text, position }) => [
    `Unknown element or name '${text}' ${position}`,
    'Check the spelling, or type the formula.',
  ],
  unclosed_bracket: ({ text, position }) => [
    UNMATCHED_PARENTHESIS,
    `The “${text}” ${position} is never closed.`,
  ],
  unopened_bracket: ({ text, position }) => [
    UNMATCHED_PARENTHESIS,
    `The “${text}” ${position} has no opening bracket of its kind.`,
  ],
  missing_arrow: () => ['Missing arrow', 'Put ->, = or → between the reactants and the products.'],
  empty_input: () => ['Nothing to balance yet', 'Type an equation, such as Fe + O2 -> Fe2O3.'],
  several_arrows: ({ position }) => [`A second arrow ${position}`, 'Balance one step at a time.'],
  missing_reactants: () => ['The reactants are missing', 'Type them before the arrow.'],
  missing_products: () => ['The products are missing', 'Type them after the arrow.'],
  missing_formula: ({ text, position }) => [
    `A formula is missing ${position}`,
    `There is no formula to go with “${text}”.`,
  ],
  missing_plus: ({ text, position }) => [
    `Missing + after ${text} ${position}`,
    'A state ends its formula. Put + before the next one.',
  ],
  unexpected_character: ({ text, position }) => [
    `Unexpected '${text}' ${position}`,
    'This character cannot stand here in a formula.',
  ],
  space_in_formula: ({ position }) => [
    `Unexpected space ${position}`,
    'Put + between two formulas, and no space inside one.',
  ],
  invalid_charge: ({ position }) => [
    `Unreadable charge ${position}`,
    'A charge has a sign and ends its formula, as in SO4^2-.',
  ],
  invalid_number: ({ text, position }) => [
    `Invalid number '${text}' ${position}`,
    'Counts and coefficients must be greater than zero.',
  ],
  variable_count: ({ position }) => [
    `A letter stands for a number ${position}`,
    'Replace it with the number, as in Fe2O3·3H2O.',
  ],
  unknown_state: ({ text, position }) => [
    `Unknown state '${text}' ${position}`,
    'The states are (s), (l), (g) and (aq).',
  ],
  oxidation_state: ({ text, position }) => [
    `Oxidation state ${text} ${position}`,
    'Leave it out of a formula, or write an ion with its charge, as in Fe^3+.',
  ],
  upper_case_symbol: ({ text, position }) => [
    `Is '${text}' ${position} one element or two?`,
    `The second letter of a symbol is small. For the two elements, write ${text[1]}${text[0]}.`,
  ],
  mistyped_chlorine: ({ text, position }) => [
    `Is there chlorine in '${text}' ${position}?`,
    'Chlorine is Cl, with a small L. A capital I is iodine, and 1 is a count.',
  ],
  mistyped_liquid_state: ({ text, position }) => [
    `Is '${text}' ${position} a liquid?`,
    'The liquid state is (l), with a small L. A capital I is iodine.',
  ],
  missing_punctuation: ({ text, position }) => [
    `Is something missing from '${text}' ${position}?`,
    'A repeated group needs brackets, as in Ca(OH)2, and a hydrate needs a dot, as in CuSO4·5H2O.',
  ],
  group_abbreviation: ({ text, position }) => [
    `'${text}' ${position} has an abbreviation`,
    'Write out the atoms of a group such as Ac, Ph or Me, so that its mass is right.',
  ],
  acronym: ({ text, position }) => [
    `'${text}' ${position} is an abbreviation`,
    'Its letters are not element symbols. Type its formula, so that its mass is right.',
  ],
  isomer_prefix: ({ text, position }) => [
    `Isomer prefix '${text}' ${position}`,
    'Leave it out of a formula, or type the name of the substance.',
  ],
  equation_too_long: () => [
    'This equation is too long',
    `An equation can have up to ${MAX_EQUATION_LENGTH} characters.`,
  ],
  formula_too_long: () => [
    'A formula is too long',
    `A formula can have up to ${MAX_FORMULA_LENGTH} characters.`,
  ],
  too_many_species: () => [
    'Too many species',
    `An equation can have up to ${MAX_SPECIES_COUNT}. Split it into separate reactions.`,
  ],
  nesting_too_deep: ({ position }) => [
    `Too many brackets ${position}`,
    `Brackets can be nested up to ${MAX_NESTING_DEPTH} levels.`,
  ],
  number_too_large: () => [
    'The numbers are too large',
    'A count or coefficient would pass 9 × 10¹⁵. Check the subscripts, or use fewer decimals.',
  ],
  ambiguous_arrow: () => [
    'Which = is the arrow?',
    'Put spaces around the arrow, or type ->, to tell it from a double bond.',
  ],
  ambiguous_case: ({ text }) => [
    `How is '${text}' capitalized?`,
    'Capitals decide the elements: Co is cobalt, and CO is carbon monoxide.',
  ],
  ambiguous_charge: ({ text }) => [
    `Which ion is '${text}'?`,
    'The last digit could be a count or the charge. Type ^ before a charge.',
  ],
  ambiguous_multiplier: ({ text }) => [
    `What does the number before '${text.replace(/^[\d ]+/, '')}' multiply?`,
    'It could belong to the part before the dot, or to the whole formula.',
  ],
  ambiguous_name: ({ text }) => [
    `Which ${text}?`,
    'This metal has several oxidation states. Add the Roman numeral.',
  ],
  ambiguous_period: ({ position }) => [
    `What is the period ${position}?`,
    'It could join two compounds, or be a decimal point.',
  ],
  ambiguous_state: ({ position }) => [
    `Is (S) ${position} solid or sulfur?`,
    'The solid state is written with a small s.',
  ],
  zero_for_oxygen: ({ position }) => [
    `There is a zero ${position}`,
    'Oxygen is the letter O, not the digit 0.',
  ],
  element_only_in_reactants: ({ names, isPlural }) => [
    CANNOT_BE_BALANCED,
    `${names} ${isPlural ? 'appear' : 'appears'} only in the reactants.`,
  ],
  element_only_in_products: ({ names, isPlural }) => [
    CANNOT_BE_BALANCED,
    `${names} ${isPlural ? 'appear' : 'appears'} only in the products.`,
  ],
  charge_differs: () => [
    CANNOT_BE_BALANCED,
    'When the atoms balance, the charge differs between the sides.',
  ],
  no_solution: () => [
    CANNOT_BE_BALANCED,
    'No coefficients conserve every element. A species may be missing, or a formula mistyped.',
  ],
  species_on_both_sides: ({ names, isPlural }) => [
    SEVERAL_BALANCES,
    `${names} ${isPlural ? 'are' : 'is'} on both sides, so any amount would balance.`,
  ],
  independent_reactions: () => [
    SEVERAL_BALANCES,
    'These species can react in more than one ratio.',
  ],
  zero_coefficient: ({ names }) => [DOES_NOT_TAKE_PART, `It balances only without ${names}.`],
  negative_coefficient: ({ names }) => [
    DOES_NOT_TAKE_PART,
    `It balances only with ${names} on the other side of the arrow.`,
  ],
};

export const SUGGESTION_CAPTIONS: Record<SuggestionKind, string> = {
  correction: 'Did you mean',
  acidic_completion: 'In acidic solution',
  basic_completion: 'In basic solution',
  electron_completion: 'As a half-reaction',
  water_completion: 'Add water',
  species_removed: 'Remove it',
  species_moved: 'Move it across the arrow',
  separate_reaction: 'A separate reaction',
  oxygen_release: 'If each H₂O₂ or O₃ leaves one O₂',
  smallest_balance: 'Smallest whole numbers, one of many',
  other_balance: 'One balance of many',
};

export function formatEquationError({ cause, subjects, range }: EquationError): ErrorMessage {
  const [text = ''] = subjects;
  const [title, explanation] = MESSAGES[cause]({
    text: text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
    position: range ? `at position ${range.start + 1}` : '',
    names: formatList(subjects.map(typesetFormula)),
    isPlural: subjects.length > 1,
  });
  return { title, explanation };
}
