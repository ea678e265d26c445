import type { Element, ElementCategory } from '../catalog/types';

const NONMETAL_CATEGORIES: ElementCategory[] = ['nonmetal', 'halogen', 'noble-gas', 'metalloid'];

export function isMetal(element: Element): boolean {
  return !NONMETAL_CATEGORIES.includes(element.category);
}
