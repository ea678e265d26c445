import { getNameKey } from '../../catalog/nameKeys';
import type { Catalog } from '../../catalog/types';
import { getSymbolTable } from '../getSymbolTable';
import { isMetal } from '../isMetal';
import { ROMAN_NUMERALS } from '../romanNumerals';
import { createMisreadingError } from './NotationError';
import { readFormula } from './readFormula';
import { formatCharge } from './splitCharge';
import type { Term, TermText } from './types';

/** By name key. "Peroxide" is absent, because alone it usually means hydrogen peroxide. */
const FORMULA_BY_ION_NAME = new Map(
  Object.entries({
    electron: 'e^-',
    proton: 'H^+',
    hydronium: 'H3O^+',
    ammonium: 'NH4^+',
    ferrous: 'Fe^2+',
    ferric: 'Fe^3+',
    fluoride: 'F^-',
    chloride: 'Cl^-',
    bromide: 'Br^-',
    iodide: 'I^-',
    oxide: 'O^2-',
    sulfide: 'S^2-',
    hydroxide: 'OH^-',
    cyanide: 'CN^-',
    thiocyanate: 'SCN^-',
    nitrate: 'NO3^-',
    nitrite: 'NO2^-',
    sulfate: 'SO4^2-',
    sulfite: 'SO3^2-',
    thiosulfate: 'S2O3^2-',
    carbonate: 'CO3^2-',
    bicarbonate: 'HCO3^-',
    hydrogencarbonate: 'HCO3^-',
    phosphate: 'PO4^3-',
    hypochlorite: 'ClO^-',
    chlorate: 'ClO3^-',
    perchlorate: 'ClO4^-',
    bromate: 'BrO3^-',
    iodate: 'IO3^-',
    permanganate: 'MnO4^-',
    chromate: 'CrO4^2-',
    dichromate: 'Cr2O7^2-',
    acetate: 'CH3COO^-',
    ethanoate: 'CH3COO^-',
    oxalate: 'C2O4^2-',
  }),
);
const ION_NAME = /^([a-z]+(?: carbonate)?)(?: ?\( ?([IV]+) ?\))?( (?:cat|an)?ions?)?$/i;

/** The cation of "iron(III)" or "sodium ion". Throws when the metal has several usual charges. */
function findCationFormula(
  text: TermText,
  nameKey: string,
  numeral: string | undefined,
  catalog: Catalog,
): string | undefined {
  const element = catalog.elements.find(({ name }) => getNameKey(name) === nameKey);
  if (!element || !(isMetal(element) || element.symbol === 'H')) {
    return undefined;
  }
  const charges = element.oxidationStates.filter(
    charge => charge > 0 && (!numeral || ROMAN_NUMERALS[charge - 1] === numeral.toUpperCase()),
  );
  // Mercury(I) is the one common cation that is not a single atom.
  const formulas = charges.map(charge =>
    element.symbol === 'Hg' && charge === 1 ? 'Hg2^2+' : element.symbol + formatCharge(charge),
  );
  if (formulas.length > 1) {
    throw createMisreadingError('ambiguous_name', text, formulas);
  }
  return formulas[0];
}

/** Reads "sulfate", "chloride ions", "sodium ion" or "iron(III)". Null for any other text. */
export function readIonName(text: TermText, catalog: Catalog): Term | null {
  const match = ION_NAME.exec(text.formulaText);
  if (!match) {
    return null;
  }
  const [, name, numeral, ionWord] = match;
  const nameKey = getNameKey(name);
  // With a numeral, "nitrate(III)" and "sulfate(IV)" are other ions than the listed ones.
  const formulaText =
    (numeral ? undefined : FORMULA_BY_ION_NAME.get(nameKey)) ??
    (numeral || ionWord ? findCationFormula(text, nameKey, numeral, catalog) : undefined);
  return formulaText
    ? {
        text,
        formula: readFormula(formulaText, 0, getSymbolTable(catalog)),
        namedSubstanceId: null,
      }
    : null;
}
