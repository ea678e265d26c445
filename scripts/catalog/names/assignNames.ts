import { groupBy } from '../groupBy';
import type { Draft, ReportDrop } from '../types';
import { isRedundantSynonym } from './isRedundantSynonym';

const MAX_SYNONYM_COUNT = 3;
const MAX_SYNONYM_LENGTH = 45;
/** The handbook's label for a crystal form or a formula: "(calcite)", "[Si3N4]". */
const LABEL_PATTERN = / [([](?![^)]*β,)[^ ]+( form)?[)\]]$/;

/** Equal for names that differ only in case, spacing or punctuation, but not in a rotation sign. */
export function getUniquenessKey(name: string): string {
  return name
    .toLowerCase()
    .replace('(-)', 'minus')
    .replace(/[ ,()[\]-]/g, '');
}

/** A label stays only where it tells two substances apart. */
function removeNeedlessLabels(drafts: Draft[]): Draft[] {
  const draftsByBareName = groupBy(drafts, draft => draft.names[0].replace(LABEL_PATTERN, ''));
  return drafts.map(draft => {
    const [name, ...synonyms] = draft.names;
    const bareName = name.replace(LABEL_PATTERN, '');
    const isKept =
      draft.record.teaching ||
      !draft.record.crcInorganic ||
      draftsByBareName.get(bareName)?.length !== 1;
    const bracketedName = name.replace(/ \[(\w+)\]$/, ' ($1)');
    return { ...draft, names: [isKept ? bracketedName : bareName, ...synonyms] };
  });
}

/**
 * Gives each name to one substance only. drafts are in rank order, so the more common substance
 * keeps a contested name, and a display name takes priority over a synonym.
 */
export function assignNames(drafts: Draft[], reportDrop: ReportDrop): Draft[] {
  const takenKeys = new Set<string>();
  const claimName = (name: string): boolean => {
    const isFree = !takenKeys.has(getUniquenessKey(name));
    takenKeys.add(getUniquenessKey(name));
    return isFree;
  };
  const namedDrafts = removeNeedlessLabels(drafts).filter(draft => {
    const isFree = claimName(draft.names[0]);
    draft.record.teaching?.synonyms.forEach(claimName);
    if (!isFree) {
      reportDrop(draft.record, 'a more common substance has the same name');
    }
    return isFree;
  });
  return namedDrafts.map(draft => {
    const synonyms = [...(draft.record.teaching?.synonyms ?? [])];
    for (const name of draft.record.teaching ? [] : draft.names.slice(1)) {
      const isUsable =
        name.length <= MAX_SYNONYM_LENGTH &&
        !LABEL_PATTERN.test(name) &&
        !isRedundantSynonym(name, [draft.names[0], ...synonyms]);
      if (synonyms.length < MAX_SYNONYM_COUNT && isUsable && claimName(name)) {
        synonyms.push(name);
      }
    }
    return { ...draft, names: [draft.names[0], ...synonyms] };
  });
}
