import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WorkedStep } from '../../../utils/format/workedStep';
import { Card } from '../../components/Card';
import { StepList } from '../../components/StepList';
import { SPACING } from '../../theme';

export function StepsCard({ steps }: { steps: WorkedStep[] }): ReactElement {
  return (
    <Card title="Steps" style={styles.card}>
      <StepList steps={steps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md, paddingBottom: SPACING.lg } });
