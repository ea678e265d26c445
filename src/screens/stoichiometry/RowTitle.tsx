import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { rowStateChosen } from '../../store/stoichiometrySlice';
import { isElectron } from '../../utils/chemistry/stoichiometry/form/getRowProperties';
import { formatTerm } from '../../utils/format/formatEquation';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { AppText } from '../components/AppText';
import { SelectField } from '../components/SelectField';
import { HAIR_SPACE, SPACING } from '../theme';
import { STATE_OPTIONS, type RowModel } from './rowModel';

/** A longer term would not fit one line at 320 pt in the large size. */
const MAX_LARGE_TERM_LENGTH = 18;

/** The coefficient, the formula and the state picker. */
export const RowTitle = memo(function RowTitle({ row }: { row: RowModel }): ReactElement {
  const dispatch = useAppDispatch();
  const { species, state, rowIndex } = row;
  const typesetName = typesetFormula(species.formula);
  const termText = formatTerm({ ...species, stateLabel: '' });
  const variant = termText.length > MAX_LARGE_TERM_LENGTH ? 'strong' : 'value';

  return (
    <View style={styles.title}>
      <AppText role="math" aria-label={termText} variant={variant} style={styles.formula}>
        {species.coefficient !== 1 && (
          <AppText variant={variant} color="accent">
            {species.coefficient + HAIR_SPACE}
          </AppText>
        )}
        {typesetName}
      </AppText>
      {!isElectron(species) && (
        <SelectField
          variant="tag"
          label={`State of ${species.formula}`}
          title={`State of ${typesetName}`}
          placeholder="state?"
          options={STATE_OPTIONS}
          value={state === 'unknown' ? null : state}
          onChange={value => dispatch(rowStateChosen({ rowIndex, state: value }))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // The large factor gives the spare width to the title while the field shares its line.
  title: {
    flexGrow: 1000,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    // At 320 pt the field then goes below even the shortest title, so all rows look alike.
    minWidth: 96,
    maxWidth: '100%',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  formula: { flexShrink: 1 },
});
