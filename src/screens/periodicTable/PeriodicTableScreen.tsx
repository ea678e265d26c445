import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAppSelector, useCatalog } from '../../store/hooks';
import { selectTemperatureUnit } from '../../store/settingsSlice';
import type { Element } from '../../utils/catalog/types';
import { Screen } from '../components/Screen';
import { SPACING, useScheme } from '../theme';
import { ColorModeControl } from './coloring/ColorModeControl';
import { createColoring } from './coloring/createColoring';
import type { ColorMode } from './coloring/types';
import { ElementSheet } from './detail/ElementSheet';
import { TableExplorer } from './TableExplorer';
import { isLandscape } from './tableLayout';

export function PeriodicTableScreen(): ReactElement {
  const { elements } = useCatalog();
  const scheme = useScheme();
  const temperatureUnit = useAppSelector(selectTemperatureUnit);
  const isControlInHeader = isLandscape(useSafeAreaFrame());
  const [mode, setMode] = useState<ColorMode>('category');
  const [query, setQuery] = useState<string | null>(null);
  const [highlightedLabel, setHighlightedLabel] = useState<string | null>(null);
  // The element outlives the sheet's visibility, so that the sheet has content while it closes.
  const [selectedElement, setSelectedElement] = useState<Element | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const coloring = useMemo(
    () => createColoring(mode, { elements, scheme, temperatureUnit }),
    [mode, elements, scheme, temperatureUnit],
  );

  const changeMode = useCallback((nextMode: ColorMode) => {
    Keyboard.dismiss();
    setMode(nextMode);
    setQuery(null);
    setHighlightedLabel(null);
  }, []);

  const openElement = useCallback((element: Element) => {
    setSelectedElement(element);
    setIsSheetVisible(true);
  }, []);

  const modeControl = (
    <View style={isControlInHeader ? styles.headerControl : styles.control}>
      <ColorModeControl mode={mode} onChange={changeMode} />
    </View>
  );

  return (
    <Screen
      title="Periodic Table"
      headerActions={isControlInHeader && modeControl}
      isScrollable={false}
      isFullWidth
    >
      {!isControlInHeader && modeControl}
      <TableExplorer
        coloring={coloring}
        query={query}
        highlightedLabel={highlightedLabel}
        onQueryChange={setQuery}
        onHighlight={setHighlightedLabel}
        onSelect={openElement}
      />
      {selectedElement && (
        <ElementSheet
          element={selectedElement}
          isVisible={isSheetVisible}
          onSelect={setSelectedElement}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  headerControl: { minWidth: 340, marginVertical: SPACING.xs, marginRight: SPACING.sm },
});
