import { memo, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { calculateAmounts } from '../../store/stoichiometryThunks';
import type { FormError } from '../../utils/chemistry/stoichiometry/form/solveForm';
import type { BalancedEquation } from '../../utils/chemistry/types';
import type { FormScrollHandle } from '../components/FormScrollView';
import { Screen } from '../components/Screen';
import { SPACING, useIsCompactHeight } from '../theme';
import { CalculateBar } from './CalculateBar';
import { CalculatorSettings } from './CalculatorSettings';
import { EquationBanner } from './EquationBanner';
import { FormNotice } from './FormNotice';
import { HeatCard } from './HeatCard';
import { SpeciesRow } from './SpeciesRow';
import { TableActions } from './TableActions';

export const Calculator = memo(function Calculator({
  equation,
}: {
  equation: BalancedEquation;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactHeight();
  const scrollRef = useRef<FormScrollHandle>(null);
  const formRef = useRef<View>(null);
  const rowViewsRef = useRef<(View | null)[]>([]);

  function revealOutcome(error: FormError | null): void {
    if (!error) {
      // The form starts with the gas conditions, so they stay visible above the volumes.
      scrollRef.current?.revealView(formRef.current, SPACING.xs);
    } else if (error.kind === 'invalid_rows') {
      const rowIndex = error.errorsByRow.findIndex(errors => errors.length > 0);
      scrollRef.current?.revealView(rowViewsRef.current[rowIndex], SPACING.xs);
    } else {
      scrollRef.current?.scrollToTop();
    }
  }

  function submitForm(): void {
    Keyboard.dismiss();
    const error = dispatch(calculateAmounts());
    // By the next frame, the rows have grown by their results or messages.
    requestAnimationFrame(() => revealOutcome(error));
  }

  // In landscape, a bar above the keyboard would leave no room for the focused field.
  return (
    <Screen
      title="Stoichiometry"
      scrollRef={scrollRef}
      footer={!isCompact && <CalculateBar isPinned onCalculate={submitForm} />}
    >
      <EquationBanner equation={equation} />
      <View ref={formRef} collapsable={false} style={styles.form}>
        <CalculatorSettings />
        <FormNotice species={equation.species} />
        {equation.species.map((species, rowIndex) => (
          <View
            key={rowIndex}
            ref={view => {
              rowViewsRef.current[rowIndex] = view;
            }}
            collapsable={false}
          >
            <SpeciesRow species={species} rowIndex={rowIndex} onSubmit={submitForm} />
          </View>
        ))}
      </View>
      {isCompact && <CalculateBar onCalculate={submitForm} />}
      <HeatCard />
      <TableActions />
    </Screen>
  );
});

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
