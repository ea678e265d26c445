import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../store/hooks';
import {
  MAX_COMPONENT_COUNT,
  readCompositionForm,
} from '../../../utils/chemistry/composition/readCompositionForm';
import type { CompositionUnit } from '../../../utils/chemistry/composition/types';
import { formatTotal } from '../../../utils/format/formatComposition';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import { LiveAmountField } from '../amounts/LiveAmountField';
import { ComponentRow } from './ComponentRow';
import { CompositionExamples } from './CompositionExamples';
import { CompositionOutcome } from './CompositionOutcome';
import { BLANK_DRAFT, createRow, useCompositionDraft } from './useCompositionDraft';

const UNIT_OPTIONS: { value: CompositionUnit; label: string }[] = [
  { value: '%', label: 'Mass %' },
  { value: 'g', label: 'Grams' },
  { value: 'mg', label: 'Milligrams' },
];

export function CompositionScreen(): ReactElement {
  const { draft, setDraft, setRow, removeRow } = useCompositionDraft();
  const { unit, rows, molarMassText } = draft;
  const { elementErrors, total, composition, remainder } = readCompositionForm(draft, useCatalog());
  const isBlank =
    molarMassText === '' && rows.every(row => row.elementText + row.amountText === '');

  return (
    <Screen title="Formula from composition">
      <SegmentedControl
        label="Amounts in"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={newUnit => setDraft({ ...draft, unit: newUnit })}
      />
      <View style={styles.rows}>
        {rows.map((row, rowIndex) => (
          <ComponentRow
            key={rowIndex}
            {...{ rowIndex, row, unit }}
            elementError={elementErrors[rowIndex]}
            onChange={setRow}
            onRemove={removeRow}
          />
        ))}
        <View style={styles.actions}>
          <Button
            label="Add element"
            icon="plus"
            variant="secondary"
            disabled={rows.length >= MAX_COMPONENT_COUNT}
            onPress={() => setRow(rows.length, createRow())}
            style={styles.button}
          />
          {total > 0 && (
            <AppText
              variant="bodyMedium"
              color="textSecondary"
              isTabular
            >{`Total ${formatTotal(total, unit)}`}</AppText>
          )}
        </View>
        {remainder && (
          <Button
            label={`Add ${remainder.row.amountText}% ${remainder.atomType.name.toLowerCase()}`}
            icon="auto-fix"
            variant="tonal"
            onPress={() => setRow(remainder.rowIndex, remainder.row)}
            style={styles.button}
          />
        )}
      </View>
      <LiveAmountField
        label="Molar mass"
        caption="Molar mass, for the molecular formula"
        placeholder="Optional"
        unit="g/mol"
        value={molarMassText}
        onChangeText={text => setDraft({ ...draft, molarMassText: text })}
      />
      <CompositionOutcome composition={composition} />
      {isBlank ? (
        <CompositionExamples onChoose={setDraft} />
      ) : (
        <Button
          label="Clear all"
          variant="secondary"
          onPress={() => setDraft({ ...BLANK_DRAFT, unit })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  button: { minHeight: TOUCH_TARGET_SIZE },
});
