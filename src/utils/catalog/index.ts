export {
  ELEMENT_PROPERTIES,
  rankElements,
  type ElementProperty,
  type ElementPropertyId,
} from './elementProperties';
export { searchElements } from './searchElements';
export {
  findSubstanceById,
  findSubstanceByName,
  findSubstancesByFormula,
  findSubstancesWithElement,
} from './findSubstances';
export { identifySpecies, type SpeciesIdentity, type TypedSpecies } from './identifySpecies';
export { filterSubstances, type SubstanceFilter } from './search/filterSubstances';
export { searchSubstances } from './search/searchSubstances';
export { suggestQueries } from './search/suggestQueries';
