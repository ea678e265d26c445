import { memo, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  expectedYieldChanged,
  rowStateChosen,
  rowTextChanged,
  rowUnitChanged,
  selectExpectedYield,
} from '../../store/stoichiometrySlice';
import { findRowErrors } from '../../utils/chemistry/stoichiometry/form/readRow';
import { isFilled, type RowFieldName } from '../../utils/chemistry/stoichiometry/form/rowEntry';
import {
  CONCENTRATION_UNITS,
  MASS_UNITS,
  VOLUME_UNITS,
} from '../../utils/chemistry/stoichiometry/units';
import { FIELD_NAMES, formatRowError } from '../../utils/format/stoichiometry/rowLabels';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { SegmentedControl } from '../components/SegmentedControl';
import { useIsCompactHeight } from '../theme';
import { OptionField } from './OptionField';
import { listAmountUnits, STATE_OPTIONS, type RowModel } from './rowModel';

interface RowOptionsSheetProps {
  row: RowModel;
  isVisible: boolean;
  onClose: () => void;
}

/** Every field writes to the store as it is typed, so closing the sheet loses nothing. */
export const RowOptionsSheet = memo(function RowOptionsSheet({
  row,
  isVisible,
  onClose,
}: RowOptionsSheetProps): ReactElement {
  // In landscape, the keyboard leaves no room for both a field and a footer.
  const isCompact = useIsCompactHeight();
  return (
    <BottomSheet
      title={`Options for ${typesetFormula(row.species.formula)}`}
      isVisible={isVisible}
      onClose={onClose}
      footer={!isCompact && <Button label="Done" onPress={onClose} />}
    >
      <RowOptions row={row} />
    </BottomSheet>
  );
});

function describeDensity({ state, substance, catalogDensityGPerMl }: RowModel): string {
  if (state === 'aqueous') {
    return 'Of the solution. With a mass percent, it turns a volume into moles.';
  }
  return substance && catalogDensityGPerMl !== null
    ? `Leave it blank to use the value for ${substance.name}.`
    : 'Turns a volume into a mass, and back.';
}

function describePurity({ state }: RowModel): string {
  if (state === 'gas') {
    return 'By volume, or by mass if the gas is weighed.';
  }
  return state === 'aqueous'
    ? 'The mass percent of the solution.'
    : 'Percent by mass. The amount to weigh is adjusted for it.';
}

function RowOptions({ row }: { row: RowModel }): ReactElement {
  const dispatch = useAppDispatch();
  const expectedYield = useAppSelector(selectExpectedYield);
  const { species, entry, state, rowIndex } = row;
  const conflict = findRowErrors(row).find(error => error.kind === 'purity_with_concentration');

  function renderField(field: RowFieldName, hint: string, units?: readonly string[]): ReactElement {
    return (
      <OptionField
        name={FIELD_NAMES[field]}
        hint={hint}
        entry={entry.fields[field]}
        units={units}
        placeholder={field === 'density' ? row.catalogDensityGPerMl?.toString() : undefined}
        conflictMessage={conflict?.field === field ? formatRowError(conflict, true) : undefined}
        onChangeText={text => dispatch(rowTextChanged({ rowIndex, field, text }))}
        onChangeUnit={unit => dispatch(rowUnitChanged({ rowIndex, field, unit }))}
      />
    );
  }

  return (
    <>
      <SegmentedControl
        label="State"
        options={STATE_OPTIONS}
        value={state === 'unknown' ? null : state}
        onChange={value => dispatch(rowStateChosen({ rowIndex, state: value }))}
      />
      {species.side === 'product' && (
        <Card>
          {renderField(
            'actualAmount',
            'What you obtained. Gives the percent yield.',
            listAmountUnits(row, entry.fields.actualAmount.unit),
          )}
          <OptionField
            name="Expected yield"
            hint="Scales up the reagents for the amount that you want to make."
            entry={expectedYield}
            onChangeText={text => dispatch(expectedYieldChanged(text))}
          />
        </Card>
      )}
      <Card>
        {renderField(
          'concentration',
          'Turns a volume of solution into moles, and back.',
          CONCENTRATION_UNITS,
        )}
        {renderField(
          'solutionVolume',
          'For a titration: gives the unknown concentration.',
          VOLUME_UNITS,
        )}
      </Card>
      <Card>
        {renderField('purity', describePurity(row))}
        {renderField('sampleMass', 'Enter an impure sample’s mass to find its purity.', MASS_UNITS)}
        {(state !== 'gas' || isFilled(entry.fields.density)) &&
          renderField('density', describeDensity(row))}
      </Card>
    </>
  );
}
