import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Element } from '../../../utils/catalog/types';
import { typesetElectronConfiguration } from '../../../utils/format/formatElement';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING } from '../../theme';
import { ShellDiagram } from './ShellDiagram';

export function ElectronCard({ element }: { element: Element }): ReactElement {
  const { electronConfiguration, electronsPerShell } = element;
  const shellsText = electronsPerShell.join(', ');
  return (
    <Card
      accessible
      role="group"
      aria-label={`Electron configuration: ${electronConfiguration}. Electrons per shell: ${shellsText}`}
      style={styles.card}
    >
      <View style={styles.texts}>
        <View>
          <AppText variant="caption" color="textSecondary">
            Electron configuration
          </AppText>
          <AppText variant="heading">{typesetElectronConfiguration(electronConfiguration)}</AppText>
        </View>
        <View>
          <AppText variant="caption" color="textSecondary">
            Electrons per shell
          </AppText>
          <AppText variant="bodyMedium">{shellsText}</AppText>
        </View>
      </View>
      <ShellDiagram electronsPerShell={electronsPerShell} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  texts: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.xs },
});
