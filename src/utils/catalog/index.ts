export {
  findSubstanceById,
  findSubstanceByName,
  findSubstancesByFormula,
  findSubstancesWithElement,
} from './findSubstances';
export { identifySpecies, type SpeciesIdentity, type TypedSpecies } from './identifySpecies';
