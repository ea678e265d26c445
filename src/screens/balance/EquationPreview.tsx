import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectDraftText } from '../../store/equationSlice';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../components/AppText';
import { SPACING } from '../theme';
import { TypesetEquation } from './TypesetEquation';

/** Shows how the field is read while the user types. Its height is reserved, so nothing jumps. */
export function EquationPreview(): ReactElement {
  // A keystroke reaches the field first, even when reading it has to load the substances.
  const draftText = useDeferredValue(useAppSelector(selectDraftText));

  return (
    <View style={styles.preview}>
      {draftText.trim() === '' ? (
        <AppText variant="caption" color="textSecondary">
          Type formulas or names, with {'->'} or = as the arrow.
        </AppText>
      ) : (
        <TypesetEquation inputText={draftText} variant="field" numberOfLines={4} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', minHeight: 24, paddingHorizontal: SPACING.lg },
});
