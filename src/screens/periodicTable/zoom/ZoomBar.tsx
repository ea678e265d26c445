import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../theme';
import type { Coloring } from '../coloring/types';
import { CompactLegend } from '../legend/CompactLegend';
import { ZOOM_BAR_HEIGHT, type TableLayout } from '../tableLayout';
import { Minimap } from './Minimap';
import type { TableZoom } from './useTableZoom';

interface ZoomBarProps {
  coloring: Coloring;
  layout: TableLayout;
  tableZoom: TableZoom;
}

/** Replaces the search field and the full legend while the table is zoomed. */
export function ZoomBar({ coloring, layout, tableZoom }: ZoomBarProps): ReactElement {
  const isBeside = layout.sidePanelWidth > 0;
  return (
    <View
      style={[
        styles.bar,
        isBeside ? [styles.side, { width: layout.sidePanelWidth }] : styles.bottom,
      ]}
    >
      <View style={isBeside ? styles.controlRow : styles.controlColumn}>
        <Minimap cells={coloring.cells} layout={layout} tableZoom={tableZoom} />
        <Button
          label="Fit table"
          title="Fit"
          variant="tonal"
          icon="magnify-minus-outline"
          hitSlop={SPACING.xs}
          onPress={tableZoom.zoomToFit}
          style={styles.fitButton}
        />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={!isBeside && styles.centeredLegend}>
        <CompactLegend legend={coloring.legend} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  bottom: { left: 0, flexDirection: 'row', height: ZOOM_BAR_HEIGHT },
  side: { top: 0 },
  controlColumn: { gap: SPACING.xs },
  controlRow: { flexDirection: 'row', gap: SPACING.sm },
  fitButton: { flexGrow: 1, minHeight: 36, paddingHorizontal: SPACING.sm, paddingVertical: 0 },
  centeredLegend: { flexGrow: 1, justifyContent: 'center' },
});
