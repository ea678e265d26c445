import type { Catalog, Element } from '../../../src/utils/catalog/types';
import { type AnalyzedFormula, analyzeFormula } from '../formulas/analyzeFormula';
import { deriveFormulasFromName } from '../formulas/deriveFormulasFromName';
import { MULTIPLYING_PREFIXES, PREFIX_PATTERN } from '../formulas/numerals';
import { cleanCrcName } from './cleanCrcName';
import { capitalizeName, restoreCase } from './restoreCase';

const BINARY_NAME_PATTERN =
  /^([A-Z][a-z]+)(\([IV]+\))? [a-z]*?(fluoride|chloride|bromide|iodide|oxide|sulfide)( \[\w+\])?$/;
const SALT_NAME_PATTERN = /^[a-z]+( ?\([iv]+\))?( [a-z]+(\([iv]+\))?){1,3}$/;
const COUNTED_ANION_PATTERN = new RegExp(` (${PREFIX_PATTERN}|tetr|pent)[a-z]*ide\\b`);
const LATIN_CATION_PATTERN = /^\w+(ic|ous) /;
/** A prefix that counts an ion, unlike those in "dichromate" or "hexafluorosilicate". */
const COUNTING_PREFIX_PATTERN = new RegExp(
  `\\b(${PREFIX_PATTERN})(?!hydrate|hydrogen|chromate|(fluor|chlor|brom|iod|cyan)o)`,
  'gi',
);
const COUNTED_CATION_PATTERN = new RegExp(`^(${PREFIX_PATTERN})`, 'i');

/** Molecular compounds are named by prefix: "Sulfur chloride" is "Disulfur dichloride". */
export function getPrefixName(
  name: string,
  { atomCounts }: AnalyzedFormula,
  elements: Element[],
): string | null {
  const [, elementName, numeral, anionName] = BINARY_NAME_PATTERN.exec(name) ?? [];
  const element = elements.find(candidate => candidate.name === elementName);
  const [centerCount, anionCount, ...otherCounts] = Object.values(atomCounts);
  const isMolecular =
    element?.category === 'metalloid'
      ? numeral !== undefined && centerCount === 1
      : (element?.category === 'nonmetal' || element?.category === 'halogen') &&
        element.symbol !== 'H';
  if (!isMolecular || otherCounts.length > 0) {
    return null;
  }
  const centerPrefix = centerCount === 1 ? '' : MULTIPLYING_PREFIXES[centerCount - 1];
  const anionWord = (MULTIPLYING_PREFIXES[anionCount - 1] + anionName).replace(
    /[ao]oxide/,
    'oxide',
  );
  return capitalizeName(`${centerPrefix}${elementName.toLowerCase()} ${anionWord}`);
}

/** "Indium trioxide" for In2O3 counts only one side, and "Ferric trifluoride" mixes two systems. */
function hasMisleadingPrefix(name: string, formula: string): boolean {
  const hasSeveralCations = /^[A-Z][a-z]?\d/.test(formula);
  return (
    /\) (di|tri|tetra)[a-z]*ide| (di|tri|tetra)(acet|nitr|form|sulf|lact|carbon|phosph)ate/.test(
      name,
    ) ||
    (COUNTED_ANION_PATTERN.test(name) &&
      (LATIN_CATION_PATTERN.test(name) ||
        (hasSeveralCations && !COUNTED_CATION_PATTERN.test(name))))
  );
}

/** Respellings of a salt's name, plainest first: "Europium trinitrate" gives "Europium(III) nitrate". */
function listPlainSpellings(name: string): string[] {
  const bareName = capitalizeName(
    name.replace(COUNTING_PREFIX_PATTERN, '').replace(/\([IV]+\)/g, ''),
  );
  const stockNames = ['I', 'II', 'III', 'IV'].map(numeral =>
    bareName.replace(' ', `(${numeral}) `),
  );
  return [bareName, ...stockNames];
}

/** Of PubChem's names, those from which nomenclature alone gives formula, the plainest first. */
export function listVerifiedSaltNames(
  names: string[],
  formula: AnalyzedFormula,
  catalog: Catalog,
): string[] {
  const isVerified = (name: string): boolean => {
    const { definite } = deriveFormulasFromName(name, catalog.elements);
    return (
      definite !== null && analyzeFormula(definite, catalog)?.hillFormula === formula.hillFormula
    );
  };
  const saltNames = names
    .filter(name => SALT_NAME_PATTERN.test(name))
    .map(name => cleanCrcName(restoreCase(name.replace(' (', '('))))
    .filter(isVerified);
  const plainName = saltNames
    .filter(name => !LATIN_CATION_PATTERN.test(name))
    .flatMap(listPlainSpellings)
    .find(isVerified);
  return [
    ...(plainName ? [plainName] : []),
    ...saltNames.filter(name => !hasMisleadingPrefix(name, formula.formula)),
  ];
}
