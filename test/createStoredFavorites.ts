import { getPageKey } from '../src/store/persistence/readFavoritePages';
import { PAGE_SIZE } from '../src/store/persistence/createFavoritesRepository';

/** The combustion of the alkene with carbonCount carbons, which differs for each count from 2 up. */
export function createCombustionTexts(carbonCount: number) {
  const formula = `C${carbonCount}H${2 * carbonCount}`;
  const factor = carbonCount % 2 === 0 ? 1 : 2;
  const productCount = factor * carbonCount;
  const coefficients = [factor, 1.5 * productCount, productCount, productCount];
  const species = [formula, 'O2', 'CO2', 'H2O'];
  const terms = species.map((text, index) => `${coefficients[index]}${text}`.replace(/^1C/, 'C'));
  return {
    inputText: `${formula} + O2 -> CO2 + H2O`,
    balancedText: `${terms[0]} + ${terms[1]} → ${terms[2]} + ${terms[3]}`,
    coefficients,
    species,
  };
}

/** Entries labelled "Reaction 1" and up, oldest first. */
export function createFavoriteEntries(entryCount: number) {
  return Array.from({ length: entryCount }, (_, index) => ({
    id: `id-${index + 1}`,
    label: `Reaction ${index + 1}`,
    ...createCombustionTexts(index + 2),
    sidesSplit: 2,
    createdAt: '2026-12-14T12:00:00.000Z',
    updatedAt: '2026-12-14T12:00:00.000Z',
  }));
}

/** The storage keys and values that hold entries, valid or not. */
export function createStoredFavorites(entries: unknown[]) {
  const values: Record<string, string> = {};
  for (let pageIndex = 0; pageIndex * PAGE_SIZE < entries.length; pageIndex += 1) {
    const pageEntries = entries.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
    values[getPageKey(pageIndex)] = JSON.stringify({ version: 1, entries: pageEntries });
  }
  return values;
}
