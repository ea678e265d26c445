import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSigFigs } from '../../store/settingsSlice';
import { selectSolution } from '../../store/stoichiometrySelectors';
import type { Solution } from '../../utils/chemistry/stoichiometry/form/solveForm';
import { listSolutionSteps } from '../../utils/format/stoichiometry/steps/listSolutionSteps';
import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EquationText } from '../components/EquationText';
import { StepsCard } from '../components/StepsCard';
import { useAnnouncement } from '../components/useAnnouncement';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme';

interface CalculateBarProps {
  /** True below the scrolling content, where the bar needs margins of its own. */
  isPinned?: boolean;
  onCalculate: () => void;
}

export function CalculateBar({ isPinned = false, onCalculate }: CalculateBarProps): ReactElement {
  const solution = useAppSelector(selectSolution);
  const [isStepsVisible, setIsStepsVisible] = useState(false);
  useAnnouncement(solution && 'Calculated. Each substance now shows its amounts.');

  return (
    <View style={[styles.bar, isPinned && styles.pinnedBar]}>
      <Button label="Calculate" onPress={onCalculate} style={styles.calculateButton} />
      {solution && (
        <>
          <Button
            label="Steps"
            variant="secondary"
            icon="format-list-numbered"
            onPress={() => setIsStepsVisible(true)}
          />
          <BottomSheet
            title="Steps"
            isVisible={isStepsVisible}
            onClose={() => setIsStepsVisible(false)}
          >
            <SolutionSteps solution={solution} />
          </BottomSheet>
        </>
      )}
    </View>
  );
}

function SolutionSteps({ solution }: { solution: Solution }): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  return (
    <>
      <Card variant="result">
        <EquationText
          species={solution.rows.map(row => row.species)}
          variant="heading"
          surface="result"
        />
      </Card>
      <StepsCard steps={listSolutionSteps(solution, sigFigs)} />
      <AppText variant="caption" color="textSecondary">
        Each line shows rounded figures, but the calculation carries every digit.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm },
  pinnedBar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  calculateButton: { flex: 1 },
});
