import { useId, useState, type ReactElement } from 'react';
import { Keyboard, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_SHEET_WIDTH, PRESSED_OPACITY, RADII, SPACING } from '../theme';
import { Icon } from './Icon';
import { OptionRow } from './OptionRow';
import { SELECT_VARIANTS, useSelectTriggerStyles, type SelectVariant } from './selectVariants';
import { SheetTitle } from './SheetTitle';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectFieldProps<Value extends string> {
  /** The accessible name of the trigger. */
  label: string;
  /** The title of the option sheet; label by default. */
  title?: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The trigger's text while value is null. */
  placeholder?: string;
  variant?: SelectVariant;
  style?: StyleProp<ViewStyle>;
}

/**
 * The picker's inline list renders under later rows, so it uses its modal list, styled as a sheet:
 * the list fills the window, and its header is the backdrop and the title.
 */
export function SelectField<Value extends string>({
  label,
  title = label,
  options,
  value,
  onChange,
  placeholder,
  variant = 'chip',
  style,
}: SelectFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const triggerStyles = useSelectTriggerStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const listId = useId();
  const popupAttributes = { 'aria-expanded': isOpen, 'aria-controls': listId };
  const { arrowColor, hitSlop } = SELECT_VARIANTS[variant];
  const closeList = (): void => setIsOpen(false);
  const renderArrow = (): ReactElement => <Icon name="menu-down" color={arrowColor} size={18} />;

  function renderOption({ item }: { item: SelectOption<Value> }): ReactElement {
    return (
      <View style={[styles.sheet, styles.option]}>
        <OptionRow
          label={item.label}
          description={item.description}
          isSelected={item.value === value}
          onPress={() => {
            closeList();
            onChange(item.value);
          }}
        />
      </View>
    );
  }

  return (
    <DropDownPicker<Value>
      items={options}
      value={value}
      setValue={getValue => onChange(getValue(value))}
      open={isOpen}
      setOpen={setIsOpen}
      onOpen={Keyboard.dismiss}
      placeholder={placeholder}
      listMode="MODAL"
      dropDownDirection="BOTTOM"
      zIndex={0}
      disableBorderRadius={false}
      props={{
        accessibilityRole: 'combobox',
        ...popupAttributes,
        'aria-label': label,
        accessibilityValue: { text: options.find(option => option.value === value)?.label },
        activeOpacity: PRESSED_OPACITY,
        hitSlop,
      }}
      containerStyle={[triggerStyles.container, style]}
      style={[triggerStyles.trigger, triggerStyles[variant]]}
      textStyle={[triggerStyles.text, triggerStyles[`${variant}Text`]]}
      arrowIconContainerStyle={triggerStyles.arrow}
      ArrowDownIconComponent={renderArrow}
      ArrowUpIconComponent={renderArrow}
      CloseIconComponent={() => <View />}
      searchContainerStyle={styles.hidden}
      modalContentContainerStyle={styles.backdrop}
      modalProps={{
        'aria-label': title,
        transparent: true,
        animationType: 'fade',
        presentationStyle: 'overFullScreen',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
      }}
      flatListProps={{
        renderItem: renderOption as () => ReactElement,
        id: listId,
        bounces: false,
        style: styles.list,
        contentContainerStyle: styles.fill,
        ListHeaderComponentStyle: styles.fill,
        ListHeaderComponent: (
          <>
            <Pressable
              role="button"
              aria-label="Dismiss"
              onPress={closeList}
              style={[styles.fill, { minHeight: insets.top + SPACING.md }]}
            />
            <View style={[styles.sheet, styles.sheetTop]}>
              <SheetTitle title={title} onClose={closeList} />
            </View>
          </>
        ),
        ListFooterComponent: (
          <View style={[styles.sheet, { height: insets.bottom + SPACING.md }]} />
        ),
      }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  hidden: { display: 'none' },
  fill: { flexGrow: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  list: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    backgroundColor: colors.background,
  },
  sheetTop: {
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.result,
    borderTopRightRadius: RADII.result,
  },
  option: { paddingHorizontal: SPACING.xs },
}));
