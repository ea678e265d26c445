import { addCounts, NUMBER_PATTERN } from '../count';
import type { SymbolTable } from '../getSymbolTable';
import { MAX_FORMULA_LENGTH } from '../limits';
import type { AtomCounts } from '../types';
import { findPlausibleIons } from './findPlausibleIons';
import { createEdits, createRange, NotationError } from './NotationError';
import { parseAtoms } from './parseAtoms';
import { formatCharge, splitBareCharge, splitExplicitCharge } from './splitCharge';
import type { Atom, Formula } from './types';

export const ELECTRON: Formula = {
  formula: 'e^-',
  atomCounts: {},
  charge: -1,
  molarMass: 0,
  atoms: [],
};

const HAS_PUNCTUATION = /[^A-Za-z\d()[\]]|^[eE]$/;
const ELECTRON_TEXT = /^e(?: ?\^?[({]?(?:1?-|-1)[)}]?)?$/i;
// Matches from the dot through the multiplier, so that the period in "·0.5H2O" stays a decimal.
const HYDRATE_DOT = new RegExp(
  String.raw`[*·.] *${NUMBER_PATTERN} *H2[O0]|\*|\.(?= |[A-Za-z([])|(?<= )\.`,
  'g',
);
const BONDS_AND_SPACES = /[-=≡]|(?<!\d) | (?!\d)/g;

function mergeAtoms(writtenAtoms: Atom[]): Atom[] {
  const atoms: Atom[] = [];
  for (const atom of writtenAtoms) {
    const earlierAtom = atoms.find(({ type }) => type === atom.type);
    if (earlierAtom) {
      earlierAtom.count = addCounts(earlierAtom.count, atom.count);
    } else {
      atoms.push(atom);
    }
  }
  return atoms;
}

function createFormula(formula: string, writtenAtoms: Atom[], charge: number): Formula {
  const atoms = mergeAtoms(writtenAtoms);
  const atomCounts: AtomCounts = {};
  let molarMass = 0;
  for (const { type, count } of atoms) {
    atomCounts[type.symbol] = Number(count);
    molarMass += Number(count) * type.atomicMass;
  }
  return { formula, atomCounts, charge, molarMass, atoms };
}

function readPunctuatedFormula(typedText: string, offset: number, table: SymbolTable): Formula {
  if (ELECTRON_TEXT.test(typedText)) {
    return ELECTRON;
  }
  const text = typedText.replace(HYDRATE_DOT, match => `·${match.slice(1)}`);
  const explicitSplit = splitExplicitCharge(text);
  const splits = explicitSplit ? [explicitSplit] : splitBareCharge(text);
  const readings = (splits.length > 0 ? splits : [{ atomsText: text, charge: 0 }]).map(
    ({ atomsText, charge }) => {
      const plainText = atomsText.replace(BONDS_AND_SPACES, '').replace(/,/g, '.');
      const atoms = parseAtoms(atomsText, offset, table);
      return createFormula(plainText + formatCharge(charge), atoms, charge);
    },
  );
  const formulas = readings.length > 1 ? findPlausibleIons(readings[0], readings[1]) : readings;
  if (formulas.length > 1) {
    const range = createRange(offset, text.length);
    const replacements = formulas.map(({ formula }) => formula);
    throw new NotationError('ambiguous_charge', range, createEdits(range, replacements));
  }
  return formulas[0];
}

/** Reads a formula and its charge exactly as typed. text starts at offset in the equation. */
export function readFormula(text: string, offset: number, symbolTable: SymbolTable): Formula {
  if (text.length > MAX_FORMULA_LENGTH) {
    throw new NotationError('formula_too_long', createRange(offset, text.length));
  }
  const formula = HAS_PUNCTUATION.test(text)
    ? readPunctuatedFormula(text, offset, symbolTable)
    : createFormula(text, parseAtoms(text, offset, symbolTable), 0);
  // The plain form gains a caret, and must itself be accepted as input.
  if (formula.formula.length > MAX_FORMULA_LENGTH) {
    throw new NotationError('formula_too_long', createRange(offset, text.length));
  }
  if (formula.atoms.some(({ count }) => Number(count) > Number.MAX_SAFE_INTEGER)) {
    throw new NotationError('number_too_large', createRange(offset, text.length));
  }
  return formula;
}
