import type { Catalog } from '../../catalog/types';
import { chooseReadings } from '../parsing/chooseReadings';
import { isMonatomic } from '../parsing/commonIons';
import { isKnownFormula, isListedAsWritten } from '../parsing/isKnownFormula';
import { isLiteralFormula } from '../parsing/literalFormula';
import { readRecasedTerms } from '../parsing/readTerm';
import { rejectMisreadTerms } from '../parsing/rejectMisreading';
import { createCaseError } from '../parsing/repairTerms';
import type { Formula, Term } from '../parsing/types';
import { solveEquation, type SolvedEquation } from './solveEquation';

/** The letters that parse in either case, each in its less usual one. Keeps the common path short. */
const DOUBTFUL_CASE = new RegExp(
  [
    'BI|C[DU]|DY|IN|N[BDI]|P[BDTU]|S[BIN]|T[BCHI]|YB', // CUSO4
    String.raw`^\[?(?:C[OS]|H[FO]|OS|SC)(?!2?$)`, // COSO4, but not CO2
    String.raw`Cn|H[fs]|N[ho]|Po|C[os](?:[23]?(?:$|[)^·]))`, // AgNo3, CaCo3
  ].join('|'),
);
/** Bounds the search. The formulas that it can recognize are shorter. */
const MAX_RECASED_LENGTH = 40;
const UPPER_CASE_COMPLEX = /^\[?(?:C[DOU]|NI|P[BDT]|SN)\(.*\^/;
/** From here on, no element has been made in a weighable amount. */
const FERMIUM_ATOMIC_NUMBER = 100;

function listAlternatives(term: Term, catalog: Catalog): Term[] {
  const { text, formula, namedSubstanceId } = term;
  const isSettled =
    namedSubstanceId !== null ||
    formula.formula.length > MAX_RECASED_LENGTH ||
    isLiteralFormula(formula.formula) ||
    (/[a-z]/.test(text.formulaText) &&
      formula.atoms.length > 1 &&
      isKnownFormula(formula, catalog));
  const terms = isSettled ? [] : readRecasedTerms(text, catalog).terms;
  return terms.length > 0 ? terms : [term];
}

function hasUnweighableElement({ atoms }: Formula): boolean {
  return atoms.some(({ type }) => type.element.atomicNumber >= FERMIUM_ATOMIC_NUMBER);
}

function isMoreUsual(formula: Formula, typedFormula: Formula, catalog: Catalog): boolean {
  // A lone atom is no evidence: the HO of HO + CO -> HOCO is a radical, not holmium.
  if (formula.formula === typedFormula.formula || (isMonatomic(formula) && formula.charge === 0)) {
    return false;
  }
  return (
    (isListedAsWritten(formula, catalog) && !isListedAsWritten(typedFormula, catalog)) ||
    (hasUnweighableElement(typedFormula) && !hasUnweighableElement(formula)) ||
    (UPPER_CASE_COMPLEX.test(typedFormula.formula) && !UPPER_CASE_COMPLEX.test(formula.formula))
  );
}

function isDoubtful(term: Term, catalog: Catalog): boolean {
  const { formula } = term;
  return (
    DOUBTFUL_CASE.test(formula.formula) &&
    !isListedAsWritten(formula, catalog) &&
    listAlternatives(term, catalog).some(other => isMoreUsual(other.formula, formula, catalog))
  );
}

/**
 * CUCO3 -> CUO + CO2 balances as typed, with uranium, and so does AgNo3 with nobelium. Returns the
 * equation in the letter case that is far more usual, unless that has no balance: FeCo3 stays an
 * alloy in Fe + Co -> FeCo3.
 */
export function repairLetterCase(
  text: string,
  equation: SolvedEquation,
  catalog: Catalog,
): SolvedEquation {
  const { terms } = equation;
  if (!equation.coefficients || !terms.some(term => isDoubtful(term, catalog))) {
    return equation;
  }
  const alternativesByTerm = terms.map(term => listAlternatives(term, catalog));
  const repairs = chooseReadings(alternativesByTerm, catalog)
    .filter(reading =>
      reading.some(({ formula }, index) => isMoreUsual(formula, terms[index].formula, catalog)),
    )
    .map(solveEquation)
    .filter(({ coefficients, basis }) => coefficients !== null || basis.length > 1);
  if (repairs.length > 1) {
    throw createCaseError(
      text,
      repairs.map(repair => repair.terms),
    );
  }
  repairs.forEach(repair => rejectMisreadTerms(repair.terms, catalog));
  return repairs[0] ?? equation;
}
