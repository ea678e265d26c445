import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SubstanceFilter } from '../../../utils/catalog';
import type { Substance } from '../../../utils/catalog/types';
import { SearchField } from '../../components/SearchField';
import { SPACING, useIsCompactHeight } from '../../theme';
import { FilterChips } from './FilterChips';
import { SubstanceResults } from './SubstanceResults';
import { useSearchQuery } from './useSearchQuery';

interface SubstanceBrowserProps {
  /** Most common first. */
  substances: Substance[];
  fieldLabel: string;
  /** Shown above the list before a search. */
  browseHeader?: ReactElement;
}

/** A searchable, filterable list of substances. */
export function SubstanceBrowser({
  substances,
  fieldLabel,
  browseHeader,
}: SubstanceBrowserProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const { text, query, typeText, submitText } = useSearchQuery();
  const [filter, setFilter] = useState<SubstanceFilter>('all');

  return (
    <>
      <View style={isCompact && styles.compactControls}>
        <SearchField
          label={fieldLabel}
          placeholder="Name, formula or CAS"
          value={text}
          onChangeText={typeText}
          containerStyle={isCompact ? styles.compactField : styles.field}
        />
        <FilterChips filter={filter} onChange={setFilter} />
      </View>
      <SubstanceResults
        {...{ substances, query, filter, browseHeader }}
        onQueryChange={submitText}
        onFilterChange={setFilter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  compactControls: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm },
  compactField: { flex: 1, minWidth: 220, marginLeft: SPACING.lg },
});
