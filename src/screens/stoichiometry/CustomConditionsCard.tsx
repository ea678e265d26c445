import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSigFigs } from '../../store/settingsSlice';
import { selectConditionsResult } from '../../store/stoichiometrySelectors';
import {
  customConditionsChanged,
  selectCustomConditions,
  selectIsCalculationRequested,
} from '../../store/stoichiometrySlice';
import type { TemperatureError } from '../../utils/chemistry/stoichiometry/form/readCustomConditions';
import {
  GAS_TEMPERATURE_UNITS,
  PRESSURE_UNITS,
} from '../../utils/chemistry/stoichiometry/gasConditions';
import { MISSING_VALUE } from '../../utils/format/formatNumber';
import { formatNumberError } from '../../utils/format/formatNumberError';
import { formatQuantity } from '../../utils/format/formatQuantity';
import { AmountField } from '../components/AmountField';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { SPACING } from '../theme';

const MIN_FIELD_WIDTH = 150;

function formatError(error: TemperatureError | null | undefined): string | null {
  if (!error) {
    return null;
  }
  return error.kind === 'below_absolute_zero'
    ? 'Enter a temperature above absolute zero.'
    : formatNumberError(error);
}

export function CustomConditionsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { temperature, pressure } = useAppSelector(selectCustomConditions);
  const result = useAppSelector(selectConditionsResult);
  const isSubmitted = useAppSelector(selectIsCalculationRequested);
  const sigFigs = useAppSelector(selectSigFigs);
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  const errors = isSubmitted && !result.ok ? result : null;
  const molarVolumeText = result.ok
    ? formatQuantity({ value: result.conditions.molarVolumeLPerMol, unit: 'L/mol' }, sigFigs)
    : MISSING_VALUE;

  return (
    <Card>
      <View style={styles.fields}>
        <AmountField
          label="Temperature"
          caption="Temperature"
          variant="inset"
          value={temperature.text}
          unit={temperature.unit}
          units={GAS_TEMPERATURE_UNITS}
          onChangeText={text =>
            dispatch(customConditionsChanged({ temperature: { ...temperature, text } }))
          }
          onChangeUnit={unit =>
            dispatch(customConditionsChanged({ temperature: { ...temperature, unit } }))
          }
          errorMessage={formatError(errors?.temperatureError)}
          containerStyle={fieldStyle}
        />
        <AmountField
          label="Pressure"
          caption="Pressure"
          variant="inset"
          value={pressure.text}
          unit={pressure.unit}
          units={PRESSURE_UNITS}
          onChangeText={text =>
            dispatch(customConditionsChanged({ pressure: { ...pressure, text } }))
          }
          onChangeUnit={unit =>
            dispatch(customConditionsChanged({ pressure: { ...pressure, unit } }))
          }
          errorMessage={formatError(errors?.pressureError)}
          containerStyle={fieldStyle}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {`Molar volume of an ideal gas: ${molarVolumeText}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
