import type { SubstanceIndex } from '../../utils/catalog/types';
import type { EncodedSubstances } from './decodeSubstances';
import index from './substanceIndex.json';
import columns from './substances.json';

// Metro defers a module until one of its named exports is first used, but evaluates a default
// import at once. This module therefore keeps the JSON out of the app's startup.
export const encodedSubstances = columns as EncodedSubstances;
export const substanceIndex: SubstanceIndex = index;
