import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import {
  CONCENTRATION_UNITS,
  convertFromBaseUnit,
  getBaseUnit,
  MASS_UNITS,
  MOLE_UNITS,
  VOLUME_UNITS,
  type BaseUnit,
  type Unit,
} from '../../../utils/chemistry/stoichiometry/units';
import { formatSignificant } from '../../../utils/format/formatNumber';
import { SPACING } from '../../theme';
import { LiveAmountField } from './LiveAmountField';
import type { QuantityDraft, QuantityForm } from './useQuantityForm';

const UNITS_BY_BASE_UNIT: Record<BaseUnit, readonly Unit[]> = {
  g: MASS_UNITS,
  mol: MOLE_UNITS,
  L: VOLUME_UNITS,
  'mol/L': CONCENTRATION_UNITS,
};

interface QuantityFieldProps<Name> {
  name: Name;
  label: string;
  symbol: string | undefined;
  draft: QuantityDraft;
  placeholder: string | undefined;
  onChange: (name: Name, change: Partial<QuantityDraft>) => void;
}

function QuantityField<Name>({
  name,
  label,
  symbol,
  draft,
  placeholder,
  onChange,
}: QuantityFieldProps<Name>): ReactElement {
  return (
    <LiveAmountField
      label={label}
      caption={symbol ? `${label}, ${symbol}` : label}
      placeholder={placeholder}
      value={draft.text}
      onChangeText={text => onChange(name, { text })}
      unit={draft.unit}
      units={UNITS_BY_BASE_UNIT[getBaseUnit(draft.unit)]}
      onChangeUnit={unit => onChange(name, { unit })}
      containerStyle={styles.field}
    />
  );
}

const MemoizedQuantityField = memo(QuantityField) as typeof QuantityField;

interface QuantityFieldsProps<Name extends string> {
  form: QuantityForm<Name>;
  labels: Record<Name, string>;
  symbols?: Record<Name, string>;
  /** In base units. The empty field previews its value, since the keyboard may hide the answer. */
  solved: Record<Name, number> | null;
}

export function QuantityFields<Name extends string>({
  form,
  labels,
  symbols,
  solved,
}: QuantityFieldsProps<Name>): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  const { drafts, unknown, changeDraft } = form;
  const preview = solved && unknown && convertFromBaseUnit(solved[unknown.name], unknown.unit);

  return (
    <View style={styles.fields}>
      {(Object.keys(drafts) as Name[]).map(name => (
        <MemoizedQuantityField
          key={name}
          name={name}
          label={labels[name]}
          symbol={symbols?.[name]}
          draft={drafts[name]}
          placeholder={
            preview && name === unknown.name
              ? `= ${formatSignificant(preview.value, sigFigs)}`
              : undefined
          }
          onChange={changeDraft}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
