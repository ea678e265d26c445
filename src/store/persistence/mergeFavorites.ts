import { mergeDuplicates, type Favorite } from '../favorite';
import type { FavoritesState } from '../favoritesSlice';

/** Appends the session's entries to the stored ones, with one saved entry per balancedText. */
export function mergeFavorites(
  storedState: FavoritesState,
  { entries: sessionEntries, deletedIds }: FavoritesState,
): FavoritesState {
  const entries: Favorite[] = [];
  const indexByBalancedText = new Map<string, number>();
  for (const entry of [...storedState.entries, ...sessionEntries]) {
    const duplicateIndex = indexByBalancedText.get(entry.balancedText);
    if (deletedIds[entry.id]) {
      entries.push(entry);
    } else if (duplicateIndex === undefined) {
      indexByBalancedText.set(entry.balancedText, entries.length);
      entries.push(entry);
    } else {
      entries[duplicateIndex] = mergeDuplicates(entries[duplicateIndex], entry);
    }
  }
  return { entries, deletedIds };
}
