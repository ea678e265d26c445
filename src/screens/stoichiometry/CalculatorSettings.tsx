import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectConditionsChoice } from '../../store/stoichiometrySelectors';
import {
  conditionsChosen,
  limitingModeChanged,
  selectIsLimitingMode,
  type ConditionsChoice,
} from '../../store/stoichiometrySlice';
import { GAS_PRESETS } from '../../utils/chemistry/stoichiometry/gasConditions';
import { formatGasConditions } from '../../utils/format/formatQuantity';
import { SelectField, type SelectOption } from '../components/SelectField';
import { SPACING } from '../theme';
import { CustomConditionsCard } from './CustomConditionsCard';
import { LabeledSwitch } from './LabeledSwitch';

const CONDITIONS_OPTIONS: SelectOption<ConditionsChoice>[] = [
  ...(['STP', 'SATP'] as const).map(preset => ({
    value: preset,
    label: formatGasConditions(GAS_PRESETS[preset]),
    description: `${GAS_PRESETS[preset].molarVolumeLPerMol} L/mol`,
  })),
  { value: 'custom', label: 'Custom conditions', description: 'Any temperature and pressure' },
];

export function CalculatorSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const conditionsChoice = useAppSelector(selectConditionsChoice);
  const isLimitingMode = useAppSelector(selectIsLimitingMode);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.conditions}>
          <SelectField
            label="Gas conditions"
            options={CONDITIONS_OPTIONS}
            value={conditionsChoice}
            onChange={choice => dispatch(conditionsChosen(choice))}
          />
        </View>
        <LabeledSwitch
          label="Limiting reagent"
          isOn={isLimitingMode}
          onChange={isOn => dispatch(limitingModeChanged(isOn))}
        />
      </View>
      {conditionsChoice === 'custom' && <CustomConditionsCard />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  // Takes the spare width, so that the switch stretches only on a line of its own.
  conditions: { flexGrow: 1000, alignItems: 'flex-start', maxWidth: '100%' },
});
