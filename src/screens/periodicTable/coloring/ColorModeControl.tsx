import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ELEMENT_PROPERTIES, type ElementPropertyId } from '../../../utils/catalog';
import { BottomSheet } from '../../components/BottomSheet';
import { OptionRow } from '../../components/OptionRow';
import { Segment } from '../../components/Segment';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../theme';
import { STATE_MODE_NAME } from './createColoring';
import type { ColorMode } from './types';

const MODE_OPTIONS: { value: ColorMode; label: string }[] = [
  { value: 'category', label: 'Category' },
  ...Object.entries(ELEMENT_PROPERTIES).map(([id, property]) => ({
    value: id as ElementPropertyId,
    label: property.name,
  })),
  { value: 'state', label: STATE_MODE_NAME },
];
const SEGMENT_OPTIONS = MODE_OPTIONS.slice(0, 2);
const SHEET_OPTIONS = MODE_OPTIONS.slice(2);

interface ColorModeControlProps {
  mode: ColorMode;
  onChange: (mode: ColorMode) => void;
}

/** The last segment always reads "More", because a mode's name does not fit beside the others. */
export const ColorModeControl = memo(function ColorModeControl({
  mode,
  onChange,
}: ColorModeControlProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sheetOption = SHEET_OPTIONS.find(option => option.value === mode);

  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <SegmentedControl
        label="Color by"
        options={SEGMENT_OPTIONS}
        value={mode}
        onChange={onChange}
        trailing={
          <Segment
            label="More"
            trailingIcon="menu-down"
            accessibilityValue={{ text: sheetOption?.label }}
            isSelected={sheetOption !== undefined}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <BottomSheet isVisible={isSheetVisible} title="Color by" onClose={closeSheet}>
        <View role="radiogroup" aria-label="More properties" style={styles.options}>
          {SHEET_OPTIONS.map(option => (
            <OptionRow
              key={option.value}
              label={option.label}
              isSelected={option === sheetOption}
              onPress={() => {
                closeSheet();
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
});

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACING.md },
});
