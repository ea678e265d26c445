import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../store/hooks';
import { searchSubstances, suggestQueries, type SubstanceFilter } from '../../../utils/catalog';
import { MIN_QUERY_LENGTH } from '../../../utils/catalog/search/searchSubstances';
import type { Substance } from '../../../utils/catalog/types';
import { findFormulaReadings, parseFormula } from '../../../utils/chemistry';
import { typesetFormula } from '../../../utils/format/typesetFormula';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { SPACING } from '../../theme';
import { FILTER_LABELS } from './FilterChips';
import { FormulaLink } from './FormulaLink';

const MAX_READING_COUNT = 3;

export interface NoResultsProps {
  /** The substances before filtering. */
  substances: Substance[];
  query: string;
  filter: SubstanceFilter;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: SubstanceFilter) => void;
}

export function NoResults(props: NoResultsProps): ReactElement {
  const { substances, query, filter, onFilterChange } = props;
  const catalog = useCatalog();
  const isHiddenByFilter =
    filter !== 'all' &&
    (query.length < MIN_QUERY_LENGTH || searchSubstances(query, catalog, substances).length > 0);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isHiddenByFilter ? (
        <EmptyState
          icon="filter-outline"
          title="No substance found"
          message={`The ${FILTER_LABELS[filter]} filter hides every match.`}
        >
          <Button label="Show all" variant="tonal" onPress={() => onFilterChange('all')} />
        </EmptyState>
      ) : (
        <Alternatives {...props} />
      )}
    </ScrollView>
  );
}

/** Has no icon, so that what it offers fits above the keyboard. */
function Alternatives({ substances, query, onQueryChange }: NoResultsProps): ReactElement {
  const catalog = useCatalog();
  const readings = findFormulaReadings(query, catalog).filter(({ molarMass }) => molarMass > 0);
  const isCaseCertain = parseFormula(query, catalog).ok;
  const formulas = readings.slice(0, isCaseCertain ? 1 : MAX_READING_COUNT);
  const suggestions = suggestQueries(query, catalog, substances);

  if (formulas.length === 0 && suggestions.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No substance found"
        message="Check the spelling, or try another name, a formula or a CAS number."
      />
    );
  }
  return (
    <View style={styles.alternatives}>
      <AppText role="heading" variant="value">
        No substance found
      </AppText>
      {suggestions.length > 0 && (
        <>
          <AppText color="textSecondary">Did you mean:</AppText>
          <ChipGroup>
            {suggestions.map(suggestion => (
              <Chip
                key={suggestion}
                label={suggestion}
                title={typesetFormula(suggestion)}
                onPress={() => onQueryChange(suggestion)}
              />
            ))}
          </ChipGroup>
        </>
      )}
      {formulas.length > 0 && <AppText color="textSecondary">Read as a formula:</AppText>}
      {formulas.map(formula => (
        <FormulaLink key={formula.formula} formula={formula} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  alternatives: { gap: SPACING.md, paddingTop: SPACING.md },
});
