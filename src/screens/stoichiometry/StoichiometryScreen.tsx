import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { selectCurrentEquation } from '../../store/equationSelectors';
import { useAppSelector } from '../../store/hooks';
import { formatEquation } from '../../utils/format/formatEquation';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useOpenTab } from '../components/useAppNavigation';
import { Calculator } from './Calculator';

export function StoichiometryScreen(): ReactElement {
  const equation = useAppSelector(selectCurrentEquation);
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  // A new equation comes from another tab, whose tap must not wait for this one's rows.
  const isPending = useDeferredValue(equation) !== equation;

  if (isPending && !isFocused) {
    return <Screen title="Stoichiometry" />;
  }
  if (equation) {
    // The key starts another equation at the top, with its sheets closed.
    return <Calculator key={formatEquation(equation)} equation={equation} />;
  }
  return (
    <Screen title="Stoichiometry">
      <EmptyState
        icon="calculator-variant-outline"
        title="No equation yet"
        message="Balance an equation first. Then enter one amount here to get the moles, mass and volume of everything else."
      >
        <Button label="Go to Balance" icon="scale-balance" onPress={() => openTab('Balance')} />
      </EmptyState>
    </Screen>
  );
}
