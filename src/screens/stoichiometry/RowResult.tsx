import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSigFigs } from '../../store/settingsSlice';
import type { Quantity } from '../../utils/chemistry/stoichiometry/units';
import { formatSignificant, MISSING_VALUE } from '../../utils/format/formatNumber';
import type {
  RowAnswer,
  RowResultDescription,
} from '../../utils/format/stoichiometry/describeRowResult';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { SupplyMeter } from './SupplyMeter';

interface RowResultProps {
  formula: string;
  description: RowResultDescription;
}

export function RowResult({ formula, description }: RowResultProps): ReactElement {
  const styles = useStyles();
  const { moles, mass, volume, volumeNote, particleText, supply, answers } = description;
  return (
    <>
      <Divider />
      <View>
        <View style={styles.figures}>
          <Figure name={`Moles of ${formula}`} quantity={moles} style={styles.moles} />
          {mass && <Figure name={`Mass of ${formula}`} quantity={mass} style={styles.mass} />}
          {mass && <Figure name={`Volume of ${formula}`} quantity={volume} />}
        </View>
        <View style={styles.notes}>
          {particleText !== null && <AppText variant="bodyMedium">{particleText}</AppText>}
          {volumeNote !== null && (
            <AppText variant="caption" color="textSecondary" style={styles.volumeNote}>
              {volumeNote}
            </AppText>
          )}
        </View>
      </View>
      {answers.map(answer => (
        <Answer key={answer.name} answer={answer} />
      ))}
      {supply && <SupplyMeter formula={formula} supply={supply} />}
    </>
  );
}

interface FigureProps {
  name: string;
  quantity: Quantity | null;
  style?: StyleProp<ViewStyle>;
}

function Figure({ name, quantity, style }: FigureProps): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  const valueText = quantity ? formatSignificant(quantity.value, sigFigs) : MISSING_VALUE;
  const unitText = quantity ? ` ${quantity.unit}` : '';
  return (
    <View accessible role="group" aria-label={`${name}: ${valueText}${unitText}`} style={style}>
      <AppText variant="heading" color={quantity ? 'text' : 'textSecondary'}>
        {valueText}
        <AppText variant="caption" color="textSecondary">
          {unitText}
        </AppText>
      </AppText>
    </View>
  );
}

function Answer({ answer: { name, value, warning } }: { answer: RowAnswer }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${value}${warning ? `. ${warning}` : ''}`}
      style={[styles.answer, warning !== undefined && styles.doubtfulAnswer]}
    >
      <AppText variant="bodyMedium">{name}</AppText>
      <AppText variant="value" color={warning ? 'warning' : 'accent'} style={styles.answerValue}>
        {value}
      </AppText>
      {warning !== undefined && (
        <AppText variant="caption" style={styles.warning}>
          {warning}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  moles: { minWidth: '38%' },
  mass: { flexGrow: 1 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  volumeNote: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  answer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.accentSurface,
  },
  doubtfulAnswer: { backgroundColor: colors.warningSurface },
  answerValue: { flexShrink: 1 },
  warning: { width: '100%' },
}));
