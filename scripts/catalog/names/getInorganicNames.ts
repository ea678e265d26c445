import type { Catalog, Element } from '../../../src/utils/catalog/types';
import { type AnalyzedFormula, analyzeFormula } from '../formulas/analyzeFormula';
import { deriveFormulasFromName } from '../formulas/deriveFormulasFromName';
import { MULTIPLYING_PREFIXES } from '../formulas/numerals';
import { cleanCrcName } from './cleanCrcName';
import { restoreCase } from './restoreCase';

const STOCK_NAME_PATTERN = /^(\w+)\([IV]+\) (fluoride|chloride|bromide|iodide|oxide|sulfide)$/;

/** Molecular compounds are named by prefix: "Arsenic(III) chloride" is "Arsenic trichloride". */
export function getPrefixName(
  name: string,
  { atomCounts }: AnalyzedFormula,
  elements: Element[],
): string | null {
  const [, elementName, anionName] = STOCK_NAME_PATTERN.exec(name) ?? [];
  const element = elements.find(candidate => candidate.name === elementName);
  if (element === undefined || !['nonmetal', 'metalloid', 'halogen'].includes(element.category)) {
    return null;
  }
  const [centerCount, anionCount] = Object.values(atomCounts);
  const anionWord = (MULTIPLYING_PREFIXES[anionCount - 1] + anionName).replace(
    /[ao]oxide/,
    'oxide',
  );
  return centerCount === 1 ? `${elementName} ${anionWord}` : null;
}

/** Of PubChem's names, those from which nomenclature alone gives formula: "Ferric chloride". */
export function listVerifiedSaltNames(
  names: string[],
  formula: AnalyzedFormula,
  catalog: Catalog,
): string[] {
  return names
    .filter(name => /^[a-z]+( ?\([iv]+\))?( [a-z]+(\([iv]+\))?){1,3}$/.test(name))
    .map(name => cleanCrcName(restoreCase(name.replace(' (', '('), '')))
    .filter(name => {
      const { definite } = deriveFormulasFromName(name, catalog.elements);
      return (
        definite !== null && analyzeFormula(definite, catalog)?.hillFormula === formula.hillFormula
      );
    });
}
