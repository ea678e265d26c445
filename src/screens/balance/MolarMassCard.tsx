import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BalancedEquation } from '../../utils/chemistry/types';
import { Card } from '../components/Card';
import { IsomerSheet } from '../components/IsomerSheet';
import { SPACING } from '../theme';
import { SpeciesRow } from './SpeciesRow';

export function MolarMassCard({ equation }: { equation: BalancedEquation }): ReactElement {
  // The sheet keeps its species while it closes.
  const [sheet, setSheet] = useState({ species: equation.species[0], isVisible: false });

  return (
    <Card title="Molar masses" titleAccessory="g/mol" style={styles.card}>
      {equation.species
        .filter(({ molarMass }) => molarMass > 0)
        .map((species, index) => (
          <SpeciesRow
            key={index}
            species={species}
            onChooseIsomer={() => setSheet({ species, isVisible: true })}
          />
        ))}
      <IsomerSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: SPACING.xs } });
