import type { Favorite } from './favorite';

const searchTexts = new WeakMap<Favorite, string>();

/** Removes case and accents, and turns subscripts into digits. */
function foldText(text: string): string {
  // Most text is ASCII, and on Android each normalize call crosses into Java.
  const isAscii = !/[^ -~]/.test(text);
  return (isAscii ? text : text.normalize('NFKD').replace(/[\u0300-\u036F]/g, '')).toLowerCase();
}

function getSearchText(favorite: Favorite): string {
  let searchText = searchTexts.get(favorite);
  if (searchText === undefined) {
    const { label, inputText, balancedText } = favorite;
    searchText = `${foldText(`${label} ${inputText}`)} ${balancedText.toLowerCase()}`;
    searchTexts.set(favorite, searchText);
  }
  return searchText;
}

/** Keeps the favorites whose label or equation has every word of query. Operators are ignored. */
export function searchFavorites(favorites: Favorite[], query: string): Favorite[] {
  const words = foldText(query)
    .split(/[\s+=>→-]+/)
    .filter(Boolean);
  if (words.length === 0) {
    return favorites;
  }
  return favorites.filter(favorite => {
    const searchText = getSearchText(favorite);
    return words.every(word => searchText.includes(word));
  });
}
