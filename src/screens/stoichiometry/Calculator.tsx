import { memo, useRef, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { calculateAmounts } from '../../store/stoichiometryThunks';
import type { BalancedEquation } from '../../utils/chemistry/types';
import { Screen } from '../components/Screen';
import { useIsCompactHeight } from '../theme';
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
  const scrollRef = useRef<ScrollView>(null);
  const rowOffsetsRef = useRef<number[]>([]);

  function submitForm(): void {
    Keyboard.dismiss();
    const error = dispatch(calculateAmounts());
    if (error?.kind === 'invalid_rows') {
      const rowIndex = error.errorsByRow.findIndex(errors => errors.length > 0);
      scrollRef.current?.scrollTo({ y: rowIndex === 0 ? 0 : rowOffsetsRef.current[rowIndex] });
    } else if (error) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  // In landscape, a bar above the keyboard would leave no room for the focused field.
  return (
    <Screen
      title="Stoichiometry"
      scrollRef={scrollRef}
      footer={!isCompact && <CalculateBar isPinned onCalculate={submitForm} />}
    >
      <EquationBanner equation={equation} />
      <CalculatorSettings />
      <FormNotice species={equation.species} />
      {equation.species.map((species, rowIndex) => (
        <View
          key={rowIndex}
          onLayout={event => {
            rowOffsetsRef.current[rowIndex] = event.nativeEvent.layout.y;
          }}
        >
          <SpeciesRow species={species} rowIndex={rowIndex} onSubmit={submitForm} />
        </View>
      ))}
      {isCompact && <CalculateBar onCalculate={submitForm} />}
      <HeatCard />
      <TableActions />
    </Screen>
  );
});
