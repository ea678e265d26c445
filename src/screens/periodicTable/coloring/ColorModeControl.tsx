import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ELEMENT_PROPERTIES, type ElementPropertyId } from '../../../utils/catalog';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { OptionRow } from '../../components/OptionRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, SPACING } from '../../theme';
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
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sheetOption = SHEET_OPTIONS.find(option => option.value === mode);
  const moreColor = sheetOption ? 'text' : 'textSecondary';
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <SegmentedControl
        label="Color by"
        options={SEGMENT_OPTIONS}
        value={mode}
        onChange={onChange}
        trailing={
          <Touchable
            label="More"
            accessibilityValue={{ text: sheetOption?.label }}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => setIsSheetVisible(true)}
            style={[styles.more, sheetOption && styles.selectedMore]}
          >
            <AppText variant="bodyMedium" color={moreColor}>
              More
            </AppText>
            <Icon name="menu-down" color={moreColor} size={18} />
          </Touchable>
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

const useStyles = createThemedStyles(colors => ({
  more: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 38,
    marginVertical: 3,
    paddingLeft: SPACING.sm,
    borderRadius: 10,
  },
  selectedMore: { backgroundColor: colors.surface, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)' },
  options: { marginHorizontal: -SPACING.md },
}));
