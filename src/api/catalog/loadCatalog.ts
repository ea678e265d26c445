import type { Catalog, Element, Substance } from '../../utils/catalog/types';
import { decodeSubstances, type EncodedSubstance } from './decodeSubstances';
import elements from './elements.json';
import encodedSubstances from './substances.json';

/** Raise this with each release whose bundled data has changed. */
const DATA_VERSION = 1;

let substances: Substance[] | undefined;

const catalog: Catalog = {
  dataVersion: DATA_VERSION,
  elements: elements as Element[],
  get substances() {
    substances ??= decodeSubstances(encodedSubstances as EncodedSubstance[]);
    return substances;
  },
};

export function loadCatalog(): Catalog {
  return catalog;
}
