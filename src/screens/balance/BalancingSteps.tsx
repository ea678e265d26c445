import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getBalancingSteps } from '../../utils/chemistry';
import type { BalancedEquation } from '../../utils/chemistry/types';
import { formatBalancingSteps } from '../../utils/format/formatBalancingSteps';
import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { Card } from '../components/Card';
import { EquationText } from '../components/EquationText';
import { Icon } from '../components/Icon';
import { StepsCard } from '../components/StepsCard';
import { Touchable } from '../components/Touchable';

/** A component of its own, so that the steps are computed only once the sheet opens. */
function SheetContent({ equation }: { equation: BalancedEquation }): ReactElement {
  return (
    <>
      <StepsCard steps={formatBalancingSteps(equation, getBalancingSteps(equation))} />
      <Card variant="result">
        <EquationText species={equation.species} variant="value" surface="result" />
      </Card>
    </>
  );
}

/** The "Show steps" row and its sheet. */
export function BalancingSteps({ equation }: { equation: BalancedEquation }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <Touchable label="Show steps" onPress={() => setIsVisible(true)} style={styles.button}>
        <Icon name="format-list-numbered" color="accent" size={20} />
        <AppText variant="strong" color="accent" style={styles.title}>
          Show steps
        </AppText>
        <Icon name="chevron-right" size={20} />
      </Touchable>
      <BottomSheet isVisible={isVisible} title="Steps" onClose={() => setIsVisible(false)}>
        <SheetContent equation={equation} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Centers the icon under the element badges, and aligns the title with their names.
  button: { flexDirection: 'row', alignItems: 'center', gap: 15, minHeight: 48, paddingLeft: 5 },
  title: { flex: 1 },
});
