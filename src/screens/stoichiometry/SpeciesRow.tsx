import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSigFigs } from '../../store/settingsSlice';
import { useSpeciesIdentity } from '../../store/speciesIdentity';
import { selectRowErrors, selectSolution } from '../../store/stoichiometrySelectors';
import { selectRowEntry } from '../../store/stoichiometrySlice';
import {
  getRowProperties,
  isElectron,
} from '../../utils/chemistry/stoichiometry/form/getRowProperties';
import type { Species } from '../../utils/chemistry/types';
import { describeRowResult } from '../../utils/format/stoichiometry/describeRowResult';
import { FIELD_NAMES, formatRowError } from '../../utils/format/stoichiometry/rowLabels';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { createThemedStyles, SPACING } from '../theme';
import { OptionsInUse } from './OptionsInUse';
import { RowAmountField } from './RowAmountField';
import { RowOptionsSheet } from './RowOptionsSheet';
import { RowResult } from './RowResult';
import { RowSubtitle } from './RowSubtitle';
import { RowTitle } from './RowTitle';
import type { RowModel } from './rowModel';
import { VolumePrompt } from './VolumePrompt';

interface SpeciesRowProps {
  species: Species;
  rowIndex: number;
  onSubmit: () => void;
}

export function SpeciesRow({ species, rowIndex, onSubmit }: SpeciesRowProps): ReactElement {
  const styles = useStyles();
  const identity = useSpeciesIdentity(species);
  const entry = useAppSelector(state => selectRowEntry(state, rowIndex));
  const errors = useAppSelector(state => selectRowErrors(state, rowIndex));
  const solution = useAppSelector(selectSolution);
  const sigFigs = useAppSelector(selectSigFigs);
  const [isOptionsVisible, setIsOptionsVisible] = useState(false);

  // Stable props keep the row's fields, pickers and sheets from re-rendering when a result appears.
  const row = useMemo((): RowModel => {
    const formRow = { species, entry, ...identity };
    return { ...formRow, ...getRowProperties(formRow), rowIndex };
  }, [species, entry, identity, rowIndex]);
  const description = solution && describeRowResult(solution, rowIndex, sigFigs);

  const openOptions = useCallback(() => setIsOptionsVisible(true), []);
  const closeOptions = useCallback(() => setIsOptionsVisible(false), []);

  return (
    <Card
      role="group"
      aria-label={`${species.side === 'reactant' ? 'Reactant' : 'Product'} ${species.formula}`}
      style={[styles.card, description?.supply?.status === 'Limiting' && styles.limitingCard]}
    >
      <View style={styles.header}>
        <RowTitle row={row} />
        {!isElectron(species) && (
          <RowAmountField
            row={row}
            isInvalid={errors.some(error => error.field === 'amount')}
            onSubmit={onSubmit}
          />
        )}
      </View>
      {errors.map(error => {
        const prefix = error.field === 'amount' ? '' : `${FIELD_NAMES[error.field]}: `;
        const message = prefix + formatRowError(error, row.state === 'aqueous');
        return <FieldError key={message} message={message} />;
      })}
      <RowSubtitle row={row} onOpenOptions={openOptions} />
      <OptionsInUse row={row} onPress={openOptions} />
      <VolumePrompt row={row} hasResult={description !== null} onOpenOptions={openOptions} />
      {description && <RowResult formula={species.formula} description={description} />}
      <RowOptionsSheet row={row} isVisible={isOptionsVisible} onClose={closeOptions} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingVertical: SPACING.sm },
  limitingCard: { borderColor: colors.warning },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
}));
