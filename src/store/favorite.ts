import type { BalancedEquation } from '../utils/chemistry/types';
import type { EquationTexts } from './equationSlice';
import { createDefaultLabel } from './favoriteLabel';

export interface Favorite extends EquationTexts {
  id: string;
  label: string;
  coefficients: number[];
  /** Plain formulas. The state labels are in balancedText. */
  species: string[];
  /** The index in species at which the products start. */
  sidesSplit: number;
  /** ISO 8601 timestamps. */
  createdAt: string;
  updatedAt: string;
}

export function createFavorite(
  id: string,
  { inputText, balancedText }: EquationTexts,
  { species }: BalancedEquation,
  time: Date,
): Favorite {
  return {
    id,
    label: createDefaultLabel(inputText),
    inputText,
    balancedText,
    coefficients: species.map(({ coefficient }) => coefficient),
    species: species.map(({ formula }) => formula),
    sidesSplit: species.findIndex(({ side }) => side === 'product'),
    createdAt: time.toISOString(),
    updatedAt: time.toISOString(),
  };
}

/** Merges two entries with one balancedText. A default label gives way to one that was typed. */
export function mergeDuplicates(older: Favorite, newer: Favorite): Favorite {
  const usesNewerLabel = hasDefaultLabel(older) && !hasDefaultLabel(newer);
  return {
    ...older,
    label: usesNewerLabel ? newer.label : older.label,
    inputText: newer.inputText,
    updatedAt: newer.updatedAt,
  };
}

export function hasDefaultLabel({ label, inputText }: Favorite): boolean {
  return label === createDefaultLabel(inputText);
}
