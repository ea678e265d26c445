import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBalancingSteps } from '../../utils/chemistry';
import type { BalancedEquation } from '../../utils/chemistry/types';
import { formatBalancingSteps, getUnknownName } from '../../utils/format/formatBalancingSteps';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { Card } from '../components/Card';
import { EquationText } from '../components/EquationText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { SPACING } from '../theme';

interface StepCardProps {
  number: number;
  title: string;
  explanation: string;
  children: ReactNode;
}

function StepCard({ number, title, explanation, children }: StepCardProps): ReactElement {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="strong">
          <AppText variant="strong" color="accent">{`${number}  `}</AppText>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

function StepList({ equation }: { equation: BalancedEquation }): ReactElement {
  const { species } = equation;
  const steps = formatBalancingSteps(equation, getBalancingSteps(equation));

  return (
    <>
      <StepCard
        number={1}
        title="Name the coefficients"
        explanation="Each species gets an unknown."
      >
        <AppText variant="field">
          {species.map(({ formula, side }, index) => (
            <AppText key={index} variant="field">
              {index > 0 && (side === species[index - 1].side ? '\u00A0+ ' : '\u00A0→ ')}
              <AppText variant="field" color="accent">{`${getUnknownName(index)}\u202F`}</AppText>
              {typesetFormula(formula)}
            </AppText>
          ))}
        </AppText>
      </StepCard>
      {steps.map(({ title, explanation, lines }, index) => (
        <StepCard key={title} number={index + 2} title={title} explanation={explanation}>
          {lines.map(({ label, text }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${text}`}
              style={styles.line}
            >
              <AppText color="textSecondary" style={styles.lineLabel}>
                {label}
              </AppText>
              <AppText variant="bodyMedium" style={styles.fill}>
                {text}
              </AppText>
            </View>
          ))}
        </StepCard>
      ))}
      <Card variant="result">
        <EquationText species={species} variant="value" surface="result" />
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
        <AppText variant="strong" color="accent" style={styles.fill}>
          Show steps
        </AppText>
        <Icon name="chevron-right" size={20} />
      </Touchable>
      <BottomSheet isVisible={isVisible} title="Steps" onClose={() => setIsVisible(false)}>
        <StepList equation={equation} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 15, minHeight: 48, paddingLeft: 5 },
  fill: { flex: 1 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  lineLabel: { minWidth: 88 },
});
