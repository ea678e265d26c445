import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import { findMatchedAlias, splitAtMatches } from '../../../utils/catalog/search/explainMatch';
import type { PhysicalState, Substance } from '../../../utils/catalog/types';
import { addBreakOpportunities } from '../../../utils/format/addBreakOpportunities';
import { formatSignificant } from '../../../utils/format/formatNumber';
import { STATE_LABELS } from '../../../utils/format/physicalLabels';
import { typesetFormula } from '../../../utils/format/typesetFormula';
import { AppText } from '../../components/AppText';
import { CardListItem } from '../../components/CardListItem';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { SubstanceReference } from '../../routes';
import {
  NO_BREAK_SPACE,
  RADII,
  SPACING,
  STATE_COLORS,
  useScheme,
  type TextVariant,
} from '../../theme';
import { STATE_ICONS } from '../stateIcons';

/** Below this width, measured in text size, the unit goes under the molar mass. */
const MIN_WIDE_WIDTH = 360;

interface SubstanceRowProps {
  substance: Substance;
  query: string;
  /** The rows together form one card. */
  isFirst: boolean;
  isLast: boolean;
  onOpen: (reference: SubstanceReference) => void;
}

function highlightMatches(text: string, query: string, variant: TextVariant): ReactNode[] {
  return splitAtMatches(text, query).map((segment, index) =>
    segment.isMatch ? (
      <AppText key={index} variant={variant} color="accent">
        {segment.text}
      </AppText>
    ) : (
      segment.text
    ),
  );
}

// A keystroke gives every row another substance. These two parts then seldom render again.
const StateIcon = memo(function StateIcon({ state }: { state: PhysicalState }): ReactElement {
  const backgroundColor = STATE_COLORS[useScheme()][state];
  return (
    <View style={[styles.stateBadge, { backgroundColor }]}>
      <Icon name={STATE_ICONS[state]} color="text" size={20} />
    </View>
  );
});

const MolarMassUnit = memo(function MolarMassUnit(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <AppText variant="caption" color="textSecondary">
      {width / fontScale < MIN_WIDE_WIDTH ? '\ng/mol' : `${NO_BREAK_SPACE}g/mol`}
    </AppText>
  );
});

export const SubstanceRow = memo(function SubstanceRow({
  substance,
  query,
  isFirst,
  isLast,
  onOpen,
}: SubstanceRowProps): ReactElement {
  const { formula, stateAt25C } = substance;
  const name = addBreakOpportunities(substance.name);
  const molarMass = formatSignificant(substance.molarMass, useAppSelector(selectSigFigs));
  const alias = findMatchedAlias(substance, query);

  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={[name, formula, alias, `${molarMass} g/mol`].filter(Boolean).join(', ')}
        accessibilityHint={stateAt25C === 'unknown' ? undefined : STATE_LABELS[stateAt25C]}
        onPress={() => onOpen({ substanceId: substance.id })}
        style={styles.row}
      >
        <StateIcon state={stateAt25C} />
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={3}>
            {highlightMatches(name, query, 'strong')}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {typesetFormula(formula)}
            {alias !== null && [' · ', ...highlightMatches(alias, query, 'caption')]}
          </AppText>
        </View>
        <AppText variant="bodyMedium" isTabular style={styles.molarMass}>
          {molarMass}
          <MolarMassUnit />
        </AppText>
      </Touchable>
    </CardListItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  stateBadge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  texts: { flex: 1 },
  molarMass: { textAlign: 'right' },
});
