import type { Catalog, Element, Substance } from '../../utils/catalog/types';
import { encodedSubstances, substanceIndex } from './bundledSubstances';
import { decodeSubstances } from './decodeSubstances';
import elements from './elements.json';

/** Raise this with each release whose bundled data has changed. */
const DATA_VERSION = 1;

let substances: Substance[] | undefined;

const catalog: Catalog = {
  dataVersion: DATA_VERSION,
  elements: elements as Element[],
  get substances() {
    substances ??= decodeSubstances(encodedSubstances);
    return substances;
  },
  get substanceIndex() {
    return substanceIndex;
  },
};

export function loadCatalog(): Catalog {
  return catalog;
}
