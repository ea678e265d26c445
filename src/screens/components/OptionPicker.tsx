import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_SHEET_WIDTH, RADII, SPACING } from '../theme';
import { OptionRow } from './OptionRow';
import { SheetTitle } from './SheetTitle';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionPickerProps<Value extends string> {
  id: string;
  title: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/**
 * The open list of a SelectField. The library's inline list renders under later rows, so this is
 * its modal list, styled as a sheet: the list fills the window, and its header is the backdrop.
 */
export function OptionPicker<Value extends string>({
  id,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionPickerProps<Value>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function renderOption({ item }: { item: SelectOption<Value> }): ReactElement {
    return (
      <View style={[styles.sheet, styles.option]}>
        <OptionRow
          label={item.label}
          description={item.description}
          isSelected={item.value === value}
          onPress={() => {
            onClose();
            onChange(item.value);
          }}
        />
      </View>
    );
  }

  return (
    <DropDownPicker<Value>
      open
      setOpen={onClose}
      items={options}
      value={value}
      setValue={getValue => onChange(getValue(value))}
      listMode="MODAL"
      dropDownDirection="BOTTOM"
      showArrowIcon={false}
      props={{ style: styles.hidden }}
      containerStyle={styles.container}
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
        id,
        bounces: false,
        style: styles.list,
        contentContainerStyle: styles.fill,
        ListHeaderComponentStyle: styles.fill,
        ListHeaderComponent: (
          <>
            <Pressable
              role="button"
              aria-label="Dismiss"
              onPress={onClose}
              style={[styles.fill, { minHeight: insets.top + SPACING.md }]}
            />
            <View style={[styles.sheet, styles.sheetTop]}>
              <SheetTitle title={title} onClose={onClose} />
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
  container: { position: 'absolute' },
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
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  option: { paddingHorizontal: SPACING.xs },
}));
