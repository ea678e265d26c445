import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { SubstanceFilter } from '../../../utils/catalog';
import { Chip } from '../../components/Chip';
import { SPACING } from '../../theme';

export const FILTER_LABELS: Record<SubstanceFilter, string> = {
  all: 'All',
  solid: 'Solid',
  liquid: 'Liquid',
  gas: 'Gas',
  elements: 'Elements',
};

interface FilterChipsProps {
  filter: SubstanceFilter;
  onChange: (filter: SubstanceFilter) => void;
}

export const FilterChips = memo(function FilterChips({
  filter,
  onChange,
}: FilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {(Object.keys(FILTER_LABELS) as SubstanceFilter[]).map(option => (
        <Chip
          key={option}
          label={FILTER_LABELS[option]}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  chips: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
