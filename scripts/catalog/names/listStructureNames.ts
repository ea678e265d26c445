import type { AnalyzedFormula } from '../formulas/analyzeFormula';
import { mentionsAbsentElement } from '../formulas/mentionsAbsentElement';
import type { Identity } from '../sources/types';
import { type NameVocabulary, RELIABLE_NAME_COUNT } from './createNameVocabulary';
import { normalizeIupacName } from './normalizeIupacName';
import { restoreCase } from './restoreCase';

export interface StructureNames {
  /** The nonproprietary name of a drug or pesticide. */
  genericName: string | null;
  /** PubChem's usable names, most used first. */
  commonNames: string[];
  iupacName: string | null;
}

/** PubChem tags names from the official lists: "ibuprofen [usan:inn:ban]". */
const GENERIC_NAME_PATTERN =
  /^([a-z][a-z -]+[a-z]) [[(](?:[a-z\d]+[:/])*(inn|usan|ban|iso|bsi|usp)(?:[:/][a-z\d]+)*[\])]$/;
const TRIVIAL_NAME_PATTERN = /^[a-z]{4,}(ic acid|ine|one|ol|ene|ose|in|al|ide)$/;
const SALT_PATTERN = /chloride|bromide|iodide|sodium|potassium|hydrate|salt|ate\b| hcl/;

function findGenericName(identity: Identity): string | null {
  const genericNames = identity.names.flatMap(name => GENERIC_NAME_PATTERN.exec(name)?.[1] ?? []);
  return (
    identity.names.slice(0, RELIABLE_NAME_COUNT).find(name => genericNames.includes(name)) ?? null
  );
}

/** A name such as "mcpa" is an abbreviation. */
function formatGenericName(name: string): string {
  return /^[a-z]{3,4}$/.test(name) && /[^aeiouy]{3}/.test(name)
    ? name.toUpperCase()
    : restoreCase(name);
}

/** One short word cannot describe a large molecule: "ethanox" only sounds systematic. */
function isLikelyBrand(name: string, { molarMass }: AnalyzedFormula): boolean {
  return molarMass > 200 && /^[a-z]{1,13}$/.test(name);
}

/** Rejects the name of a parent filed under its salt or hydrate, and the reverse. */
function fitsStructure(name: string, identity: Identity, formula: AnalyzedFormula): boolean {
  const hasSeveralComponents = identity.smiles.includes('.');
  return (
    !mentionsAbsentElement(name, formula.atomCounts) &&
    name.includes('hydrate') === formula.formula.includes('·') &&
    (hasSeveralComponents ? SALT_PATTERN.test(name) : !/hydrochloride|salt|^\S+ate$/.test(name))
  );
}

export function listStructureNames(
  identity: Identity,
  formula: AnalyzedFormula,
  vocabulary: NameVocabulary,
): StructureNames {
  const format = (name: string): string => restoreCase(name, identity);
  const genericName = findGenericName(identity);
  const iupacName = normalizeIupacName(identity.iupacName);
  const commonNames = identity.names
    .slice(0, RELIABLE_NAME_COUNT)
    .filter(
      (name, index) =>
        (vocabulary.isChemicalName(name) || (index === 0 && TRIVIAL_NAME_PATTERN.test(name))) &&
        (index === 0 || !(vocabulary.isSharedName(name) || isLikelyBrand(name, formula))) &&
        fitsStructure(name, identity, formula),
    );
  const isGenericNameUsable =
    genericName !== null && (!identity.smiles.includes('.') || genericName.includes(' '));
  return {
    genericName: isGenericNameUsable ? formatGenericName(genericName) : null,
    commonNames: commonNames.map(format),
    iupacName:
      /^[^;{}$]+$/.test(iupacName) && !/, |-$|compd/.test(iupacName) ? format(iupacName) : null,
  };
}
