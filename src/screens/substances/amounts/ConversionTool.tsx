import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import type { Phase } from '../../../utils/catalog/types';
import { convertToMoles, type Material } from '../../../utils/chemistry/stoichiometry/amounts';
import { GAS_PRESETS, type GasPreset } from '../../../utils/chemistry/stoichiometry/gasConditions';
import { parsePositiveNumber } from '../../../utils/chemistry/stoichiometry/parseNumber';
import {
  MASS_UNITS,
  MOLE_UNITS,
  VOLUME_UNITS,
  type AmountUnit,
} from '../../../utils/chemistry/stoichiometry/units';
import { formatConversion } from '../../../utils/format/amounts/formatConversion';
import { formatGasConditions } from '../../../utils/format/formatQuantity';
import { STATE_LABELS } from '../../../utils/format/physicalLabels';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { SelectField } from '../../components/SelectField';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme';
import { AnswerCards } from './AnswerCards';
import { LiveAmountField } from './LiveAmountField';

export interface ConversionDraft {
  text: string;
  unit: AmountUnit;
  state: Material['state'];
  /** By state, since the catalog's density holds only for the state at 25 °C. */
  densityTexts: Partial<Record<Material['state'], string>>;
  gasPreset: GasPreset;
}

const AMOUNT_UNITS: AmountUnit[] = [...MASS_UNITS, ...MOLE_UNITS, 'particles', ...VOLUME_UNITS];
const PHASES: Phase[] = ['solid', 'liquid', 'gas'];
const STATE_OPTIONS = PHASES.map(value => ({ value, label: STATE_LABELS[value] }));
const GAS_OPTIONS = (Object.keys(GAS_PRESETS) as GasPreset[]).map(value => ({
  value,
  label: formatGasConditions(GAS_PRESETS[value]),
}));

interface ConversionToolProps {
  molarMass: number;
  draft: ConversionDraft;
  onChange: (draft: ConversionDraft) => void;
}

export function ConversionTool({ molarMass, draft, onChange }: ConversionToolProps): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  const { text, unit, state, densityTexts, gasPreset } = draft;
  const densityText = densityTexts[state] ?? '';
  const density = parsePositiveNumber(densityText, 'g/mL');
  const material = { molarMass, state, densityGPerMl: density.ok ? density.value : undefined };
  const gasConditions = GAS_PRESETS[gasPreset];
  const amount = parsePositiveNumber(text, unit);
  const given = amount.ok ? { value: amount.value, unit } : null;
  const moles = given && convertToMoles(given, material, gasConditions.molarVolumeLPerMol);

  return (
    <>
      <LiveAmountField
        label="Amount"
        caption="Mass, moles, particles or volume"
        placeholder="Amount"
        value={text}
        onChangeText={newText => onChange({ ...draft, text: newText })}
        unit={unit}
        units={AMOUNT_UNITS}
        onChangeUnit={newUnit => onChange({ ...draft, unit: newUnit })}
        errorMessage={
          given && moles === null ? 'A volume needs a density, or the state Gas.' : null
        }
      />
      <View style={styles.conditions}>
        <SelectField<Material['state']>
          label="State"
          placeholder="State"
          options={STATE_OPTIONS}
          value={state === 'unknown' ? null : state}
          onChange={newState => onChange({ ...draft, state: newState })}
          style={styles.select}
        />
        {state === 'gas' ? (
          <SelectField
            label="Gas conditions"
            options={GAS_OPTIONS}
            value={gasPreset}
            onChange={newPreset => onChange({ ...draft, gasPreset: newPreset })}
            style={styles.select}
          />
        ) : (
          <LiveAmountField
            label="Density"
            leading={<AppText color="textSecondary">Density</AppText>}
            placeholder="—"
            unit="g/mL"
            value={densityText}
            onChangeText={newText =>
              onChange({ ...draft, densityTexts: { ...densityTexts, [state]: newText } })
            }
            containerStyle={styles.density}
          />
        )}
      </View>
      {given && moles !== null ? (
        <AnswerCards
          answer={formatConversion({ given, moles, material, gasConditions }, sigFigs)}
        />
      ) : (
        <Notice
          tone="info"
          title="Enter one amount"
          message="Choose its unit, and the mass, moles, particles and volume appear here."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  conditions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  select: { minHeight: CONTROL_HEIGHT, borderRadius: RADII.card, borderWidth: 1.5 },
  density: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
