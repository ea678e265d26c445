import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Element } from '../../../utils/catalog/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme';
import type { Cell, Coloring } from '../coloring/types';
import { Legend } from '../legend/Legend';
import { ElementRow } from './ElementRow';
import { SearchBar } from './SearchBar';
import { SortOrderButton } from './SortOrderButton';

const NO_MATCH_TITLE = 'No element found';

interface TablePanelProps {
  coloring: Coloring;
  query: string | null;
  /** Null while query is blank. */
  matches: Element[] | null;
  highlightedLabel: string | null;
  onQueryChange: (query: string | null) => void;
  onHighlight: (label: string | null) => void;
  onSelect: (element: Element) => void;
  onZoomIn: () => void;
}

/** The search field, then either the search results or the legend with its ranking. */
export function TablePanel(props: TablePanelProps): ReactElement {
  const { query, matches, highlightedLabel, onQueryChange, onHighlight, onSelect } = props;
  // The table recolors first; the legend and the rows follow without blocking that frame.
  const { cells, legend } = useDeferredValue(props.coloring);
  const listRef = useRef<FlashListRef<Cell>>(null);
  const [isAscending, setIsAscending] = useState(false);
  const hasNoMatch = matches?.length === 0;
  useAnnouncement(hasNoMatch ? NO_MATCH_TITLE : null);

  const rows = useMemo((): Cell[] => {
    if (matches !== null) {
      return matches.map(element => cells[element.atomicNumber - 1]);
    }
    const ranking = legend.kind === 'heat' ? legend.ranking : [];
    return isAscending ? [...ranking].reverse() : ranking;
  }, [cells, legend, matches, isAscending]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [legend.title]);

  const header = (
    <View>
      <View style={styles.searchBar}>
        <SearchBar
          query={query}
          onQueryChange={onQueryChange}
          onSubmit={() => matches?.[0] && onSelect(matches[0])}
          onZoomIn={props.onZoomIn}
        />
      </View>
      {matches === null && <Legend {...{ legend, highlightedLabel, onHighlight }} />}
      {matches === null && legend.kind === 'heat' && (
        <SortOrderButton isAscending={isAscending} onChange={setIsAscending} />
      )}
      {hasNoMatch && (
        <Card>
          <AppText variant="strong">{NO_MATCH_TITLE}</AppText>
          <AppText color="textSecondary">
            Try a name, a symbol or an atomic number, such as iron, Fe or 26.
          </AppText>
        </Card>
      )}
    </View>
  );

  return (
    <View style={styles.panel}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={({ item, index }) => (
          <ElementRow
            cell={item}
            variant={matches === null ? 'ranking' : 'result'}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onSelect={onSelect}
          />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  searchBar: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
