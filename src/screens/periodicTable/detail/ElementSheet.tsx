import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../store/hooks';
import type { Element } from '../../../utils/catalog/types';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppNavigation } from '../../components/useAppNavigation';
import { SPACING, useIsCompactHeight } from '../../theme';
import { ElectronCard } from './ElectronCard';
import { ElementHeader } from './ElementHeader';
import { AtomCard, KeyFigures, SubstanceCard } from './ElementFigures';
import { IsotopeCard } from './IsotopeCard';

interface ElementSheetProps {
  element: Element;
  isVisible: boolean;
  onSelect: (element: Element) => void;
  onClose: () => void;
}

export function ElementSheet({
  element,
  isVisible,
  onSelect,
  onClose,
}: ElementSheetProps): ReactElement {
  const { elements } = useCatalog();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactHeight();
  useAnnouncement(isVisible ? element.name : null);

  function openSubstances(): void {
    onClose();
    navigation.navigate('ElementSubstances', { symbol: element.symbol });
  }

  function renderStepButton(step: -1 | 1): ReactElement {
    const neighbor: Element | undefined = elements[element.atomicNumber - 1 + step];
    return (
      <IconButton
        label={step < 0 ? 'Previous element' : 'Next element'}
        icon={step < 0 ? 'chevron-left' : 'chevron-right'}
        iconSize={26}
        color="text"
        background="surfaceMuted"
        disabled={neighbor === undefined}
        onPress={() => neighbor && onSelect(neighbor)}
      />
    );
  }

  const footer = (
    <View style={styles.footer}>
      {renderStepButton(-1)}
      <Button
        label={`Substances with ${element.name.toLowerCase()}`}
        variant="tonal"
        onPress={openSubstances}
        style={[styles.substancesButton, isCompact && styles.compactButton]}
      />
      {renderStepButton(1)}
    </View>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={element.name}
      onClose={onClose}
      header={<ElementHeader element={element} onClose={onClose} />}
      footer={footer}
    >
      <KeyFigures element={element} />
      <Deferred fallback={<View style={styles.lowerCardsSpacer} />}>
        <ElectronCard element={element} />
        <SubstanceCard element={element} />
        <AtomCard element={element} />
        <IsotopeCard element={element} />
      </Deferred>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  lowerCardsSpacer: { height: 640 },
  footer: { flexDirection: 'row', gap: SPACING.sm },
  substancesButton: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  compactButton: { minHeight: 0 },
});
