import { findSubstanceByName } from '../../catalog/findSubstances';
import type { Catalog, Substance } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { ROMAN_NUMERALS } from '../romanNumerals';
import { isKnownFormula } from './isKnownFormula';
import { createMisreadingError } from './NotationError';
import { readFormula } from './readFormula';
import type { Term, TermText } from './types';

const WORD = /[a-z]{3}/i;
// Name lookup ignores punctuation, which would drop the charge from "sodium^+" or "iron+3".
const CHARGE = /[+^]|-\d*$/;
const SALT_NAME = /^([a-z]+) ([a-z]+(?:ide|ate|ite)\b.*)$/i;
/** The catalog lists these as synonyms of a pure substance, which is in another state. */
const SOLUTION_NAME =
  /^(?:(?:hydr(?:ochlor|obrom|o?iod|ofluor|ocyan|osul(?:f|ph)ur)|muriat)ic acid|(?:battery|stomach) acid|lime ?water|bleach|brine|formalin|saline|(?:white )?vinegar)$/i;
const IMPLIED_STATES = [
  { namePattern: SOLUTION_NAME, state: 'aqueous', stateLabel: '(aq)' },
  { namePattern: /^(?:dry )?ice$/i, state: 'solid', stateLabel: '(s)' },
  { namePattern: /^steam$/i, state: 'gas', stateLabel: '(g)' },
] as const;

/** Gives a term without a typed state the one that its name implies. */
function addImpliedState(text: TermText): TermText {
  const implied = IMPLIED_STATES.find(({ namePattern }) => namePattern.test(text.formulaText));
  return implied && text.state === null
    ? { ...text, state: implied.state, stateLabel: implied.stateLabel }
    : text;
}

/** Finds "lead nitrate" as lead(II) nitrate. Throws when the metal forms several such salts. */
function findSaltWithoutNumeral(text: TermText, catalog: Catalog): Substance | null {
  const { formulaText } = text;
  const names = SALT_NAME.test(formulaText)
    ? ROMAN_NUMERALS.map(numeral => formulaText.replace(SALT_NAME, `$1(${numeral}) $2`)).filter(
        name => findSubstanceByName(name, catalog),
      )
    : [];
  if (names.length > 1) {
    throw createMisreadingError('ambiguous_name', text, names);
  }
  return names.length === 1 ? findSubstanceByName(names[0], catalog) : null;
}

/**
 * Reads a term as a substance's name or synonym. If one of its recasings is a known formula, only
 * a full name wins: "tin" is not TiN, but "cos" is a formula and not an abbreviation.
 */
export function readName(text: TermText, recasings: Term[], catalog: Catalog): Term | null {
  const name = text.formulaText;
  if (!WORD.test(name) || CHARGE.test(name)) {
    return null;
  }
  const substance = findSubstanceByName(name, catalog) ?? findSaltWithoutNumeral(text, catalog);
  if (!substance) {
    return null;
  }
  const isFullName = substance.name.toLowerCase() === name.toLowerCase();
  if (!isFullName && recasings.some(({ formula }) => isKnownFormula(formula, catalog))) {
    return null;
  }
  const formula = readFormula(substance.formula, 0, getSymbolTable(catalog));
  return { text: addImpliedState(text), formula, namedSubstanceId: substance.id };
}
