import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WorkedStep } from '../../utils/format/workedStep';
import { createThemedStyles, NO_BREAK_SPACE, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

const SPACE_BEFORE_UNIT = /(\d) (?=[a-zµ°])/gi;

interface StepsCardProps {
  /** Omitted in a sheet, which has its own. */
  title?: string;
  steps: WorkedStep[];
}

export function StepsCard({ title, steps }: StepsCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card title={title} style={styles.card}>
      <View role="list" style={styles.list}>
        {steps.map((step, stepIndex) => (
          <View key={stepIndex} role="listitem" style={styles.step}>
            <View style={styles.badge}>
              <AppText variant="label" color="accent">
                {stepIndex + 1}
              </AppText>
            </View>
            <View style={styles.content}>
              <AppText variant="strong">{step.title}</AppText>
              {step.lines.map(({ text, result }, lineIndex) => (
                <AppText key={lineIndex} color="textSecondary">
                  {text.replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)}
                  {result !== undefined && (
                    <AppText variant="bodyMedium" color="accent">
                      {` ${`= ${result}`.replaceAll(' ', NO_BREAK_SPACE)}`}
                    </AppText>
                  )}
                </AppText>
              ))}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  list: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  content: { flex: 1, gap: 6 },
}));
