export const MAX_EQUATION_LENGTH = 2000;
export const MAX_FORMULA_LENGTH = 100;
export const MAX_SPECIES_COUNT = 12;
export const MAX_NESTING_DEPTH = 4;
