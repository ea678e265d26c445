import type { Storage } from '../../api/services';
import type { Favorite } from '../favorite';
import type { FavoritesState } from '../favoritesSlice';
import { mergeFavorites } from './mergeFavorites';
import { getPageKey, readFavoritePages } from './readFavoritePages';
import { backUpText, serializeDocument } from './storedDocument';
import type { Repository } from './types';

/** Android cannot read a value above about 2 MB. A page of the largest entries is under 1 MB. */
export const PAGE_SIZE = 50;

interface Page {
  /** What storage is known to hold. Null forces the next write. */
  savedEntries: Favorite[] | null;
  damagedText: string | null;
  /** Includes deleted entries, which an undo returns to this page. */
  assignedCount: number;
}

/**
 * Stores favorites in pages. An entry never leaves its page, so saving, renaming or deleting it is
 * one atomic write of a bounded size, however long the list is.
 */
export function createFavoritesRepository(
  storage: Storage,
  onDamageFound: () => void,
): Repository<FavoritesState> {
  const pages: Page[] = [];
  const pageIndexById = new Map<string, number>();
  let hasReadCorruptPage = false;

  function assignLastPage(id: string): number {
    if (pages.length === 0 || pages[pages.length - 1].assignedCount >= PAGE_SIZE) {
      pages.push({ savedEntries: null, damagedText: null, assignedCount: 0 });
    }
    const pageIndex = pages.length - 1;
    pages[pageIndex].assignedCount += 1;
    pageIndexById.set(id, pageIndex);
    return pageIndex;
  }

  function groupByPage({ entries, deletedIds }: FavoritesState): Favorite[][] {
    const groups: Favorite[][] = [];
    for (const entry of entries) {
      const pageIndex = pageIndexById.get(entry.id) ?? assignLastPage(entry.id);
      if (!deletedIds[entry.id]) {
        (groups[pageIndex] ??= []).push(entry);
      }
    }
    return pages.map((_page, pageIndex) => groups[pageIndex] ?? []);
  }

  async function writePage(pageIndex: number, entries: Favorite[]): Promise<void> {
    const page = pages[pageIndex];
    if (page.damagedText !== null) {
      await backUpText(storage, getPageKey(pageIndex), page.damagedText);
      page.damagedText = null;
    }
    page.savedEntries = null;
    await storage.setItem(getPageKey(pageIndex), serializeDocument({ entries }));
    page.savedEntries = entries;
  }

  return {
    merge: mergeFavorites,
    async load() {
      const storedPages = await readFavoritePages(storage);
      // The fault may be in the read, so a page is given up only when a retry finds it corrupt too.
      if (!hasReadCorruptPage && storedPages.some(page => page.isCorrupt)) {
        hasReadCorruptPage = true;
        throw new Error('A page of favorites is not a valid document');
      }
      storedPages.forEach(({ entries, damagedText }, pageIndex) => {
        const savedEntries = damagedText === null ? entries : null;
        pages.push({ savedEntries, damagedText, assignedCount: entries.length });
        entries.forEach(({ id }) => pageIndexById.set(id, pageIndex));
      });
      if (pages.some(page => page.damagedText !== null)) {
        onDamageFound();
      }
      return { entries: storedPages.flatMap(page => page.entries), deletedIds: {} };
    },
    // Ascending order, stopping at the first failure, never leaves a gap between stored pages.
    async save(state) {
      for (const [pageIndex, entries] of groupByPage(state).entries()) {
        if (!hasSameEntries(pages[pageIndex].savedEntries, entries)) {
          await writePage(pageIndex, entries);
        }
      }
    },
  };
}

function hasSameEntries(savedEntries: Favorite[] | null, entries: Favorite[]): boolean {
  return (
    savedEntries?.length === entries.length &&
    entries.every((entry, index) => entry === savedEntries[index])
  );
}
