import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectDraftText } from '../../store/equationSlice';
import { useAppSelector, useCatalog } from '../../store/hooks';
import { previewEquation } from '../../utils/chemistry';
import { AppText } from '../components/AppText';
import { SPACING } from '../theme';
import { TypesetEquation } from './TypesetEquation';

/** Shows how the field is read while the user types. Its height is reserved, so nothing jumps. */
export function EquationPreview(): ReactElement {
  // A keystroke reaches the field first, even when reading it has to load the substances.
  return <DraftReading draftText={useDeferredValue(useAppSelector(selectDraftText))} />;
}

const DraftReading = memo(function DraftReading({
  draftText,
}: {
  draftText: string;
}): ReactElement {
  const catalog = useCatalog();

  return (
    <View style={styles.preview}>
      {draftText.trim() === '' ? (
        <AppText variant="caption" color="textSecondary">
          Formulas or names; {'->'} or = is the arrow.
        </AppText>
      ) : (
        <TypesetEquation terms={previewEquation(draftText, catalog)} variant="field" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', minHeight: 24, paddingHorizontal: SPACING.lg },
});
