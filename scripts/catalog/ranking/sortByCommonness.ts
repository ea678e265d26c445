import { isOrganic } from '../formulas/analyzeFormula';
import type { Draft } from '../types';

/** The elements of a school reagent shelf. */
const FAMILIAR_ELEMENTS = new Set(
  'H Li B C N O F Na Mg Al Si P S Cl K Ca Cr Mn Fe Co Ni Cu Zn Br Sr Ag Sn I Ba Hg Pb'.split(' '),
);

/** Higher for a substance that many tables list, under many names, early in PubChem. */
function scoreCommonness({ record, formula, names }: Draft): number {
  const { identity, crcInorganic, crcOrganic, thermodynamics, openNotebook, wikidata } = record;
  const tableCount = [crcInorganic ?? crcOrganic, thermodynamics, openNotebook, wikidata].filter(
    Boolean,
  ).length;
  const pubChemId = Math.max(identity?.pubChemId ?? 1e7, 10_000);
  const hasOnlyFamiliarElements = Object.keys(formula.atomCounts).every(symbol =>
    FAMILIAR_ELEMENTS.has(symbol),
  );
  // Inorganic substances are missing from the melting point and industrial tables.
  const inorganicBonus = crcInorganic && !isOrganic(formula) && hasOnlyFamiliarElements ? 3 : 0;
  return (
    tableCount +
    Math.log(1 + (identity?.names.length ?? 0)) +
    (identity?.isIndustrial ? 1.5 : 0) -
    0.5 * Math.log10(pubChemId) -
    0.08 * names[0].length -
    Math.min(formula.molarMass, 500) / 150 +
    (hasOnlyFamiliarElements ? 1.5 : 0) +
    inorganicBonus +
    (record.element?.hasStandardAtomicWeight ? 3 : 0)
  );
}

/** The teaching substances in their listed order, then the rest by score. */
export function sortByCommonness(drafts: Draft[]): Draft[] {
  return drafts
    .map(draft => ({
      draft,
      teachingRank: draft.record.teaching?.rank ?? drafts.length,
      score: scoreCommonness(draft),
    }))
    .sort((left, right) => left.teachingRank - right.teachingRank || right.score - left.score)
    .map(({ draft }) => draft);
}
