import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { WorkedStep } from '../../utils/format/workedStep';
import { createThemedStyles, NO_BREAK_SPACE, RADII, SPACING } from '../theme';
import { AppText } from './AppText';

const SPACE_BEFORE_UNIT = /(\d) (?=[a-zµ°])/gi;

export function StepList({ steps }: { steps: WorkedStep[] }): ReactElement {
  const styles = useStyles();
  return (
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
  );
}

const useStyles = createThemedStyles(colors => ({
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
