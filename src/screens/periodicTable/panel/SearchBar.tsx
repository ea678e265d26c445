import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme';
import { isLandscape } from '../tableLayout';

const MAX_QUERY_LENGTH = 40;

interface SearchBarProps {
  /** Null while the user is not searching. */
  query: string | null;
  onQueryChange: (query: string | null) => void;
  onSubmit: () => void;
  onZoomIn: () => void;
}

/** The search field, with a button that zooms the table or, during a search, ends the search. */
export function SearchBar({
  query,
  onQueryChange,
  onSubmit,
  onZoomIn,
}: SearchBarProps): ReactElement {
  const isInSidePanel = isLandscape(useSafeAreaFrame());

  function closeSearch(): void {
    Keyboard.dismiss();
    onQueryChange(null);
  }

  return (
    <View style={styles.bar}>
      <SearchField
        label="Find an element"
        placeholder={isInSidePanel ? 'Search' : 'Find an element'}
        value={query ?? ''}
        maxLength={MAX_QUERY_LENGTH}

        trailing={null}
        onFocus={() => onQueryChange(query ?? '')}
        onChangeText={onQueryChange}
        onSubmitEditing={onSubmit}
        containerStyle={styles.field}
      />
      <IconButton
        label={query === null ? 'Zoom in' : 'Close search'}
        icon={query === null ? 'magnify-plus-outline' : 'close'}
        iconSize={24}
        color="accent"
        background="accentSurface"
        onPress={query === null ? onZoomIn : closeSearch}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
  button: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADII.pill },
});
