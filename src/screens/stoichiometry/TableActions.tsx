import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSigFigs } from '../../store/settingsSlice';
import { selectHasEntries, selectSolution } from '../../store/stoichiometrySelectors';
import { selectIsLimitingMode } from '../../store/stoichiometrySlice';
import { clearEntries } from '../../store/stoichiometryThunks';
import { copyText, shareText } from '../../store/textThunks';
import { formatSolutionReport } from '../../utils/format/stoichiometry/formatSolutionReport';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { SPACING } from '../theme';

/** Copy, Share and Clear; or, while there is nothing to act on, what to enter. */
export function TableActions(): ReactElement {
  const dispatch = useAppDispatch();
  const solution = useAppSelector(selectSolution);
  const hasEntries = useAppSelector(selectHasEntries);
  const isLimitingMode = useAppSelector(selectIsLimitingMode);
  const sigFigs = useAppSelector(selectSigFigs);

  if (!hasEntries) {
    return (
      <AppText color="textSecondary" style={styles.hint}>
        {isLimitingMode
          ? 'Enter the amount of each reactant that you know. A blank one counts as in excess.'
          : 'Enter the amount of any one substance, then tap Calculate.'}
      </AppText>
    );
  }
  return (
    <View style={styles.buttons}>
      {solution && (
        <>
          <Button
            label="Copy table"
            title="Copy"
            icon="content-copy"
            variant="secondary"
            onPress={() => dispatch(copyText(formatSolutionReport(solution, sigFigs)))}
            style={styles.button}
          />
          <Button
            label="Share table"
            title="Share"
            icon="share-variant-outline"
            variant="secondary"
            onPress={() => dispatch(shareText(formatSolutionReport(solution, sigFigs)))}
            style={styles.button}
          />
        </>
      )}
      <Button
        label="Clear amounts"
        title={solution ? 'Clear' : undefined}
        icon="eraser"
        variant="secondary"
        onPress={() => dispatch(clearEntries())}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
