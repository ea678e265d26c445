import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { rowAmountMoved, rowStateChosen } from '../../store/stoichiometrySlice';
import { isElectron } from '../../utils/chemistry/stoichiometry/form/getRowProperties';
import { isFilled } from '../../utils/chemistry/stoichiometry/form/rowEntry';
import { isVolumeUnit } from '../../utils/chemistry/stoichiometry/units';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { ChipGroup } from '../components/ChipGroup';
import { useAnnouncement } from '../components/useAnnouncement';
import { createThemedStyles, RADII, SPACING } from '../theme';
import type { RowModel } from './rowModel';

interface VolumePromptProps {
  row: RowModel;
  hasResult: boolean;
  onOpenOptions: () => void;
}

/** Asks for what a volume needs before it can be turned into moles. */
export function VolumePrompt(props: VolumePromptProps): ReactElement | null {
  const { row, hasResult, onOpenOptions } = props;
  const dispatch = useAppDispatch();
  const { species, entry, rowIndex } = row;
  const { amount, solutionVolume } = entry.fields;
  if (row.isVolumeAmbiguous) {
    return <StateQuestion row={row} />;
  }
  const needsConcentration =
    row.state === 'aqueous' && !row.canUseVolume && !isFilled(solutionVolume);
  if (!needsConcentration || hasResult || isElectron(species)) {
    return null;
  }
  return (
    <ChipGroup>
      <Chip
        label={`Add concentration of ${species.formula}`}
        title="Add concentration"
        onPress={onOpenOptions}
      />
      {isVolumeUnit(amount.unit) && isFilled(amount) && (
        <Chip
          label={`Find concentration of ${species.formula}`}
          title="Find concentration"
          onPress={() => dispatch(rowAmountMoved({ rowIndex, field: 'solutionVolume' }))}
        />
      )}
    </ChipGroup>
  );
}

function StateQuestion({ row }: { row: RowModel }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { species, rowIndex } = row;
  const pureState = row.state === 'gas' || row.state === 'solid' ? row.state : 'liquid';
  const question = `Is this ${typesetFormula(species.formula)} the pure ${pureState} or a solution?`;
  useAnnouncement(question);

  return (
    <View style={styles.question}>
      <AppText variant="bodyMedium">{question}</AppText>
      <ChipGroup>
        <Chip
          label={`Solution of ${species.formula}`}
          title="Solution"
          onPress={() => dispatch(rowStateChosen({ rowIndex, state: 'aqueous' }))}
        />
        <Chip
          label={`Pure ${pureState} ${species.formula}`}
          title={`Pure ${pureState}`}
          onPress={() => dispatch(rowStateChosen({ rowIndex, state: pureState }))}
        />
      </ChipGroup>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  question: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.warningSurface,
  },
}));
