import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectTemperatureUnit } from '../../../store/settingsSlice';
import { ROOM_TEMPERATURE_C } from '../../../utils/catalog/getPhaseRanges';
import type { Phase, Substance } from '../../../utils/catalog/types';
import { formatReferenceValue, MISSING_VALUE } from '../../../utils/format/formatNumber';
import { formatSources } from '../../../utils/format/formatSources';
import { formatTemperature } from '../../../utils/format/formatTemperature';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import { useCopyText } from './useCopyText';

const PHASES: Phase[] = ['solid', 'liquid', 'gas'];

function CopyableRow({ name, value }: { name: string; value: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <Touchable
      label={`${name}: ${value}`}
      accessibilityHint="Copies the value"
      onPress={() => copyText(value)}
      style={styles.copyableRow}
    >
      <View style={styles.texts}>
        <AppText color="textSecondary">{name}</AppText>
        <AppText variant="bodyMedium">{value}</AppText>
      </View>
      <Icon name="content-copy" size={16} />
    </Touchable>
  );
}

export function ThermochemistryCard({ substance }: { substance: Substance }): ReactElement | null {
  const temperature = formatTemperature(ROOM_TEMPERATURE_C, useAppSelector(selectTemperatureUnit));
  const rows = PHASES.flatMap(phase => {
    const values = substance.thermochemistry[phase];
    return [
      {
        name: `Formation enthalpy, ${phase}`,
        value: values?.formationEnthalpyKjPerMol,
        unit: 'kJ/mol',
      },
      { name: `Entropy, ${phase}`, value: values?.entropyJPerMolK, unit: 'J/(mol·K)' },
    ].flatMap(({ name, value = null, unit }) =>
      value === null ? [] : { name, value: `${formatReferenceValue(value)} ${unit}` },
    );
  });

  return rows.length === 0 ? null : (
    <Card title={`Standard values at ${temperature}`} style={styles.compactCard}>
      {rows.map(row => (
        <CopyableRow key={row.name} {...row} />
      ))}
    </Card>
  );
}

export function NamesCard({ substance }: { substance: Substance }): ReactElement {
  const { synonyms, casNumber } = substance;
  return (
    <Card title="Other names">
      <View>
        {(synonyms.length > 0 ? synonyms : [MISSING_VALUE]).map(synonym => (
          <AppText key={synonym} selectable style={styles.synonym}>
            {synonym}
          </AppText>
        ))}
      </View>
      {casNumber !== null && (
        <View>
          <Divider />
          <CopyableRow name="CAS number" value={casNumber} />
        </View>
      )}
    </Card>
  );
}

export function SourcesCard({ sources }: Pick<Substance, 'sources'>): ReactElement {
  return (
    <Card title="Sources">
      <View>
        {formatSources(sources).map(row => (
          <DetailRow key={row.name} {...row} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: 0, paddingBottom: SPACING.xs },
  copyableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  synonym: { paddingVertical: SPACING.xs },
});
