import type { Draft, ReportDrop } from './types';

function isCurated({ record }: Draft): boolean {
  return Boolean(record.teaching ?? record.element ?? record.crcInorganic ?? record.crcOrganic);
}

/** Carbon compounds are in Hill order unless their name fixes the structure, as a salt's does. */
function canHaveIsomers({ formula }: Draft): boolean {
  return 'C' in formula.atomCounts && formula.formula === formula.hillFormula;
}

/** A second record of a salt's formula is a mineral or another CAS number of the same substance. */
export function removeDuplicateFormulas(drafts: Draft[], reportDrop: ReportDrop): Draft[] {
  const formulas = new Set(drafts.filter(isCurated).map(draft => draft.formula.hillFormula));
  return drafts.filter(draft => {
    if (isCurated(draft) || canHaveIsomers(draft)) {
      return true;
    }
    const isDuplicate = formulas.has(draft.formula.hillFormula);
    formulas.add(draft.formula.hillFormula);
    if (isDuplicate) {
      reportDrop(draft.record, 'another record has the same inorganic formula');
    }
    return !isDuplicate;
  });
}
