import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpeciesIdentity } from '../../../utils/catalog';
import type { FormationValues } from '../../../utils/chemistry/thermochemistry/getFormationValues';
import type { Species } from '../../../utils/chemistry/types';
import { PHASE_LABELS } from '../../../utils/format/formatEnthalpy';
import { formatReferenceValue } from '../../../utils/format/formatNumber';
import { typesetFormula } from '../../../utils/format/typesetFormula';
import { AppText } from '../../components/AppText';
import { SectionTitle } from '../../components/SectionTitle';
import { SPACING } from '../../theme';

interface FormationTableProps {
  species: (Species & SpeciesIdentity)[];
  /** In the order of species. */
  values: FormationValues[];
}

export function FormationTable({ species, values }: FormationTableProps): ReactElement {
  return (
    <>
      <SectionTitle title="Formation enthalpies" accessory="kJ/mol" />
      {species.map(({ formula, substance }, index) => {
        const { phase, formationEnthalpyKjPerMol } = values[index];
        const valueText = formatReferenceValue(formationEnthalpyKjPerMol);
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${formula}, ${phase}: ${valueText} kJ/mol`}
            style={styles.row}
          >
            <View style={styles.names}>
              <AppText variant="bodyMedium" style={styles.formula}>
                {typesetFormula(formula)}
                <AppText color="textSecondary">{PHASE_LABELS[phase]}</AppText>
              </AppText>
              <AppText variant="caption" color="textSecondary" style={styles.name}>
                {substance?.name}
              </AppText>
            </View>
            <AppText variant="bodyMedium" isTabular>
              {valueText}
            </AppText>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  formula: { minWidth: 88, maxWidth: '100%' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});
