import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useCatalog } from '../../store/hooks';
import { copyText, shareText } from '../../store/textThunks';
import { useCurrentFavorite } from '../../store/useCurrentFavorite';
import { classifyReaction } from '../../utils/chemistry';
import type { BalancedEquation } from '../../utils/chemistry/types';
import { REACTION_TYPE_LABELS } from '../../utils/format/formatBalanceResult';
import { formatEquation, formatTerm } from '../../utils/format/formatEquation';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EquationText } from '../components/EquationText';
import { IconButton } from '../components/IconButton';
import { useAnnouncement } from '../components/useAnnouncement';
import { useOpenTab } from '../components/useAppNavigation';
import { SPACING, type TextVariant } from '../theme';

const ACTION_SIZE = 48;

/** The largest size at which each term fits one line of a small phone, and the whole a few. */
function getTextVariant({ species }: BalancedEquation): TextVariant {
  const termLengths = species.map(term => formatTerm(term).length);
  const longestLength = Math.max(...termLengths);
  if (longestLength > 20) {
    return 'heading';
  }
  const totalLength = termLengths.reduce((sum, length) => sum + length);
  return longestLength > 16 || totalLength > 50 ? 'value' : 'result';
}

export function ResultCard({ equation }: { equation: BalancedEquation }): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const { isSaved, saveFavorite } = useCurrentFavorite();
  const reactionType = classifyReaction(equation, useCatalog());
  const balancedText = formatEquation(equation);
  const actionProps = {
    color: 'resultText',
    background: 'resultControl',
    style: styles.action,
  } as const;
  useAnnouncement(`Balanced: ${balancedText}`);

  return (
    <Card variant="result">
      <View style={styles.header}>
        <Badge text="Balanced" tone="result" icon="check-circle" />
        {reactionType && (
          <AppText variant="label" color="resultSecondary">
            {REACTION_TYPE_LABELS[reactionType]}
          </AppText>
        )}
      </View>
      <EquationText
        species={equation.species}
        variant={getTextVariant(equation)}
        surface="result"
      />
      <View style={styles.actions}>
        <Button
          label="Stoichiometry"
          icon="calculator-variant-outline"
          variant="result"
          onPress={() => openTab('Stoichiometry')}
          style={styles.mainAction}
        />
        <View style={styles.iconActions}>
          <IconButton
            label="Save to Favorites"
            accessibilityState={{ selected: isSaved }}
            icon={isSaved ? 'star' : 'star-outline'}
            onPress={saveFavorite}
            {...actionProps}
            color={isSaved ? 'star' : 'resultText'}
          />
          <IconButton
            label="Copy equation"
            icon="content-copy"
            onPress={() => dispatch(copyText(balancedText))}
            {...actionProps}
          />
          <IconButton
            label="Share equation"
            icon="share-variant-outline"
            onPress={() => dispatch(shareText(balancedText))}
            {...actionProps}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  // On a narrow card the icons wrap to a row of their own, and only then stretch.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  mainAction: { flexGrow: 100, minHeight: ACTION_SIZE, paddingHorizontal: SPACING.sm },
  iconActions: { flexDirection: 'row', flexGrow: 1, gap: SPACING.sm },
  action: { flexGrow: 1, minHeight: ACTION_SIZE },
});
