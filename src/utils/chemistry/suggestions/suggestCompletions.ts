import type { Catalog } from '../../catalog/types';
import { buildMatrix } from '../balancing/buildMatrix';
import { findNullSpace } from '../balancing/findNullSpace';
import type { Suggestion } from '../equationError';
import { getSymbolTable } from '../getSymbolTable';
import { readFormula } from '../parsing/readFormula';
import type { Term } from '../parsing/types';
import { writeReaction } from './writeReaction';

const WATER = 'H2O';
const PROTON = 'H^+';
const HYDRONIUM = 'H3O^+';
const HYDROXIDE = 'OH^-';
const ELECTRON = 'e^-';
const STATE_LABELS: Record<string, string> = {
  [WATER]: '(l)',
  [PROTON]: '(aq)',
  [HYDRONIUM]: '(aq)',
  [HYDROXIDE]: '(aq)',
  [ELECTRON]: '',
};

function hasFormula(terms: Term[], formula: string): boolean {
  return terms.some(term => term.formula.formula === formula);
}

/** Adds each of addedFormulas to the side that needs it. Null without a single such balance. */
function completeWith(terms: Term[], addedFormulas: string[], catalog: Catalog): string | null {
  const hasStates = terms.some(({ text }) => text.stateLabel.startsWith('('));
  const addedTerms = addedFormulas
    .filter(formula => !hasFormula(terms, formula))
    .map(formula => ({
      text: { ...terms[0].text, stateLabel: hasStates ? STATE_LABELS[formula] : '' },
      formula: readFormula(formula, 0, getSymbolTable(catalog)),
      namedSubstanceId: null,
    }));
  const allTerms = [...terms, ...addedTerms];
  const basis = findNullSpace(buildMatrix(allTerms).rows, allTerms.length);
  if (basis.length !== 1) {
    return null;
  }
  // Typed water, protons and electrons may change sides or drop out; the skeleton may not.
  const isFixed = ({ formula }: Term): boolean => !(formula.formula in STATE_LABELS);
  const vector = [basis[0], basis[0].map(entry => -entry)].find(
    candidate =>
      terms.some((_, index) => candidate[index] > 0n) &&
      terms.every((term, index) => candidate[index] > 0n || !isFixed(term)),
  );
  return vector ? writeReaction(allTerms, vector) : null;
}

/** Completes a skeleton with water, H⁺ or OH⁻, and with electrons if it is a half-reaction. */
export function suggestCompletions(terms: Term[], catalog: Catalog): Suggestion[] {
  const withWater = completeWith(terms, [WATER], catalog);
  if (withWater) {
    return [{ kind: 'water_completion', inputText: withWater }];
  }
  if (!terms.some(({ text, formula }) => formula.charge !== 0 || text.state === 'aqueous')) {
    return [];
  }
  const withElectrons = completeWith(terms, [ELECTRON], catalog);
  if (withElectrons) {
    return [{ kind: 'electron_completion', inputText: withElectrons }];
  }
  const acid = hasFormula(terms, HYDRONIUM) ? HYDRONIUM : PROTON;
  const media = [
    { kind: 'acidic_completion', ion: acid, opposingIon: HYDROXIDE },
    { kind: 'basic_completion', ion: HYDROXIDE, opposingIon: acid },
  ] as const;
  return media.flatMap(({ kind, ion, opposingIon }) => {
    const inputText = hasFormula(terms, opposingIon)
      ? null
      : (completeWith(terms, [ion, WATER], catalog) ??
        completeWith(terms, [ion, WATER, ELECTRON], catalog));
    return inputText ? [{ kind, inputText }] : [];
  });
}
