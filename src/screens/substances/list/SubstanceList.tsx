import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Substance } from '../../../utils/catalog/types';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../theme';
import { SubstanceRow } from './SubstanceRow';
import { useOpenDetail } from './useOpenDetail';

/** FlashList lays out every item that it is given, which for the whole catalog delays a tap. */
const PAGE_SIZE = 200;
/** New results start at the top, even when they share a row with the previous ones. */
const SCROLL_ANCHORING = { disabled: true };

interface SubstanceListProps {
  substances: Substance[];
  /** The text to highlight. */
  query: string;
  header: ReactElement | null;
  footerText?: string;
}

export function SubstanceList({
  substances,
  query,
  header,
  footerText,
}: SubstanceListProps): ReactElement {
  const openDetail = useOpenDetail();
  const listRef = useRef<FlashListRef<Substance>>(null);
  const [loadedCount, setLoadedCount] = useState(PAGE_SIZE);
  const loadedSubstances = useMemo(
    () => substances.slice(0, loadedCount),
    [substances, loadedCount],
  );

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [substances]);

  return (
    <FlashList
      ref={listRef}
      data={loadedSubstances}
      keyExtractor={substance => substance.id}
      renderItem={({ item, index }) => (
        <SubstanceRow
          substance={item}
          query={query}
          isFirst={index === 0}
          isLast={index === substances.length - 1}
          onOpen={openDetail}
        />
      )}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <AppText variant="caption" color="textSecondary" style={styles.footer}>
          {footerText}
        </AppText>
      }
      onEndReached={() =>
        substances.length > loadedCount && setLoadedCount(loadedCount + PAGE_SIZE)
      }
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  footer: { paddingVertical: SPACING.lg, textAlign: 'center' },
});
