import type { ReactElement } from 'react';
import { View } from 'react-native';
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
          <Figure name={`Moles of ${formula}`} quantity={moles} />
          {mass && <Figure name={`Mass of ${formula}`} quantity={mass} />}
          {mass && <Figure name={`Volume of ${formula}`} quantity={volume} isLast />}
        </View>
        <View style={styles.notes}>
          <AppText variant="caption" color="textSecondary">
            {particleText}
          </AppText>
          {volumeNote !== null && (
            <AppText variant="caption" color="textSecondary" style={styles.volumeNote}>
              {volumeNote}
            </AppText>
          )}
        </View>
      </View>
      {supply && <SupplyMeter formula={formula} supply={supply} />}
      {answers.map(answer => (
        <Answer key={answer.name} answer={answer} />
      ))}
    </>
  );
}

interface FigureProps {
  name: string;
  quantity: Quantity | null;
  isLast?: boolean;
}

function Figure({ name, quantity, isLast = false }: FigureProps): ReactElement {
  const styles = useStyles();
  const sigFigs = useAppSelector(selectSigFigs);
  const valueText = quantity ? formatSignificant(quantity.value, sigFigs) : MISSING_VALUE;
  const unitText = quantity ? ` ${quantity.unit}` : '';
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${valueText}${unitText}`}
      style={[styles.figure, isLast && styles.lastFigure]}
    >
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
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
  lastFigure: { alignItems: 'flex-end' },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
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
