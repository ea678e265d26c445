import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { loadCatalog } from '../api/catalog/loadCatalog';
import { identifySpecies, type SpeciesIdentity, type TypedSpecies } from '../utils/catalog';
import { selectCurrentEquation } from './equationSelectors';
import { useAppSelector } from './hooks';
import { getSpeciesKey, selectIsomerChoices } from './isomerChoicesSlice';

function getIdentity(species: TypedSpecies, chosenId: string | undefined): SpeciesIdentity {
  const { substance, candidates } = identifySpecies(species, loadCatalog());
  return { substance: candidates.find(({ id }) => id === chosenId) ?? substance, candidates };
}

/** The substance that species stands for: the user's choice, or else what its text identifies. */
export function useSpeciesIdentity(species: TypedSpecies): SpeciesIdentity {
  const chosenId = useAppSelector(state => selectIsomerChoices(state)[getSpeciesKey(species)]);
  return useMemo(() => getIdentity(species, chosenId), [species, chosenId]);
}

/** One identity per species of the current equation, in the same order. Empty without one. */
export const selectSpeciesIdentities = createSelector(
  [selectCurrentEquation, selectIsomerChoices],
  (equation, choices) =>
    (equation?.species ?? []).map(species => getIdentity(species, choices[getSpeciesKey(species)])),
);
