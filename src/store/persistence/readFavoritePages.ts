import { freeze } from '@reduxjs/toolkit';
import type { Storage } from '../../api/services';
import type { Favorite } from '../favorite';
import { favoriteSchema } from './schemas';
import { parseDocument, parseEntries } from './storedDocument';

interface StoredPage {
  entries: Favorite[];
  /** The stored text, when it holds anything that entries lacks. */
  damagedText: string | null;
  /** Whether the text is not a document at all. */
  isCorrupt: boolean;
}

export function getPageKey(pageIndex: number): string {
  return pageIndex === 0 ? 'favorites' : `favorites.${pageIndex}`;
}

/** Reads pages up to the first missing one. Each read yields, so that a long list blocks no frame. */
export async function readFavoritePages(storage: Storage): Promise<StoredPage[]> {
  const pages: StoredPage[] = [];
  const seenIds = new Set<string>();

  function registerId({ id }: Favorite): boolean {
    const isUnique = !seenIds.has(id);
    seenIds.add(id);
    return isUnique;
  }

  for (;;) {
    const key = getPageKey(pages.length);
    const text = await storage.getItem(key);
    if (text === null) {
      return pages;
    }
    const candidates = parseDocument(key, text)?.entries;
    const { entries, isDamaged } = parseEntries(favoriteSchema, candidates);
    const uniqueEntries = entries.filter(registerId);
    pages.push({
      // Immer would otherwise freeze every page at once, during the first save.
      entries: freeze(uniqueEntries, true),
      damagedText: isDamaged || uniqueEntries.length < entries.length ? text : null,
      isCorrupt: !Array.isArray(candidates),
    });
  }
}
