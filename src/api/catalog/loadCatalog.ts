import type { Catalog, Element } from '../../utils/catalog/types';
import elements from './elements.json';

/** Raise this with each release whose bundled data has changed. */
const DATA_VERSION = 1;

let catalog: Catalog | undefined;

export function loadCatalog(): Catalog {
  catalog ??= { dataVersion: DATA_VERSION, elements: elements as Element[], substances: [] };
  return catalog;
}
