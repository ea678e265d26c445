import { normalizeText } from '../../chemistry/parsing/normalizeText';
import type { Catalog, Substance } from '../types';
import { scanColumn } from './scanColumn';
import type { PartialMatch } from './types';

/** Lower case suggests a name: "co" lists copper before CO2, and "CO" the reverse. */
const PENALTIES = { sameCase: 0.5, otherCase: 6 };

/** The formula as it is stored in the formulas column, which stays ASCII to halve its size. */
export function getFormulaKey(formula: string): string {
  return formula.toLowerCase().replace(/ *[·*.] */g, '.');
}

/** The most common substances whose formula, as the catalog writes it, starts with query. */
export function matchFormulas(
  query: string,
  scope: Substance[],
  maxCount: number,
  catalog: Catalog,
): PartialMatch[] {
  const { text } = normalizeText(query);
  const patterns = [` ${getFormulaKey(text)}`];
  return scanColumn(catalog.substanceIndex.formulas, patterns, scope, maxCount).map(
    ({ substance }) => ({
      substance,
      penalty: substance.formula.startsWith(text) ? PENALTIES.sameCase : PENALTIES.otherCase,
    }),
  );
}
