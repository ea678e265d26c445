import type { Element } from '../../../src/utils/catalog/types';
import { WRITTEN_FORMULAS } from '../overrides/writtenFormulas';
import { deriveHydrideFormula } from './deriveHydrideFormula';
import { listSaltFormulas } from './listSaltFormulas';
import { appendWater, splitHydrateName } from './numerals';
import { parseSaltName } from './parseSaltName';

interface DerivedFormulas {
  /** Every formula that the name can stand for, the most likely first. */
  candidates: string[];
  /** The formula that the name fixes without further evidence. */
  definite: string | null;
}

/** The handbook tells compounds of one name apart by a label: "Iron phosphide (Fe2P)". */
const LABEL_PATTERN = /^(.+) [([](.+)[)\]]$/;
const FORMULA_LABEL_PATTERN = /^(?=.*[A-Z].*[A-Z])[A-Za-z\d()]+$/;
/** Without a numeral, such names of heavy metals denote alloy-like phases such as Ni2P. */
const ALLOY_LIKE_PATTERN =
  /^(?!zinc|cadmium)[a-z]+ (nitr|phosph|arsen|antimon|hydr|selen|tellur)ide$/;

function isAlloyLike(name: string, elements: Element[]): boolean {
  const metal = elements.find(element => name.startsWith(`${element.name.toLowerCase()} `));
  const isMainGroupMetal = metal?.group === 1 || metal?.group === 2 || metal?.group === 13;
  return ALLOY_LIKE_PATTERN.test(name) && !isMainGroupMetal;
}

/** Applies inorganic nomenclature: "Copper(II) sulfate pentahydrate" gives "CuSO4·5H2O". */
export function deriveFormulasFromName(name: string, elements: Element[]): DerivedFormulas {
  const writtenFormula = WRITTEN_FORMULAS.get(name.toLowerCase());
  if (writtenFormula !== undefined) {
    return { candidates: [writtenFormula], definite: writtenFormula };
  }
  const [, unlabelledName = name, label = ''] = LABEL_PATTERN.exec(name) ?? [];
  if (FORMULA_LABEL_PATTERN.test(label)) {
    return { candidates: [label], definite: label };
  }
  const { anhydrousName, waterCount } = splitHydrateName(unlabelledName.toLowerCase());
  const hydrideFormula = deriveHydrideFormula(anhydrousName);
  if (hydrideFormula !== null) {
    return { candidates: [hydrideFormula], definite: hydrideFormula };
  }
  const saltName = parseSaltName(anhydrousName, elements);
  if (saltName === null) {
    return { candidates: [], definite: null };
  }
  const { neutral, other } = listSaltFormulas(saltName);
  const candidates = [...neutral, ...other].map(formula => appendWater(formula, waterCount));
  const isDefinite = neutral.length === 1 && !isAlloyLike(anhydrousName, elements);
  return { candidates, definite: isDefinite ? candidates[0] : null };
}
