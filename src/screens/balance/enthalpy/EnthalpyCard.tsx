import { Fragment, useState, type ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSpeciesIdentities } from '../../../store/speciesIdentity';
import { computeReactionEnthalpy } from '../../../utils/chemistry';
import type { BalancedEquation } from '../../../utils/chemistry/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IsomerSheet } from '../../components/IsomerSheet';
import { EnthalpySummary } from './EnthalpySummary';
import { FormationTable } from './FormationTable';
import { MissingSpeciesRow } from './MissingSpeciesRow';

/** equation must be the store's current equation, whose species' identities are read from there. */
export function EnthalpyCard({ equation }: { equation: BalancedEquation }): ReactElement {
  const identities = useAppSelector(selectSpeciesIdentities);
  // The sheet keeps its species while it closes, and outlives the row that a choice removes.
  const [sheet, setSheet] = useState({ species: equation.species[0], isVisible: false });
  const identifiedSpecies = equation.species.map((species, index) => ({
    ...species,
    ...identities[index],
  }));
  const result = computeReactionEnthalpy(identifiedSpecies);

  return (
    <Card title="Reaction enthalpy" titleAccessory="at 25 °C">
      {result.ok ? (
        <>
          <EnthalpySummary reaction={result} />
          <Divider />
          <FormationTable species={identifiedSpecies} values={result.species} />
        </>
      ) : (
        <>
          <AppText>ΔH° needs a formation enthalpy for every species.</AppText>
          {result.missingSpecies.map(({ speciesIndex, ...cause }) => (
            <Fragment key={speciesIndex}>
              <Divider />
              <MissingSpeciesRow
                species={identifiedSpecies[speciesIndex]}
                cause={cause}
                onChoose={() =>
                  setSheet({ species: equation.species[speciesIndex], isVisible: true })
                }
              />
            </Fragment>
          ))}
        </>
      )}
      <IsomerSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </Card>
  );
}
