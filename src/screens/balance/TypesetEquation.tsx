import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PreviewTerm } from '../../utils/chemistry';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { AppText } from '../components/AppText';
import { HAIR_SPACE, NO_BREAK_SPACE, SPACING, type TextVariant } from '../theme';

const MAX_LINES_PER_SIDE = 5;

function getOperator(term: PreviewTerm, nextTerm: PreviewTerm | undefined): string {
  if (!nextTerm) {
    return '';
  }
  return nextTerm.side === term.side ? `${NO_BREAK_SPACE}+ ` : `${NO_BREAK_SPACE}→`;
}

interface TypesetEquationProps {
  terms: PreviewTerm[];
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** Typed text as the parser reads it, unbalanced or unfinished. Unread terms are greyed. */
export function TypesetEquation({
  terms,
  variant = 'strong',
  style,
}: TypesetEquationProps): ReactElement {
  function renderTerm(term: PreviewTerm, index: number): ReactElement {
    return (
      <AppText key={index} variant={variant} color="textSecondary">
        {term.coefficientText !== '' && (
          <AppText variant={variant} color="accent">
            {term.coefficientText + HAIR_SPACE}
          </AppText>
        )}
        {term.isRead ? (
          <AppText variant={variant}>{typesetFormula(term.formula)}</AppText>
        ) : (
          term.formula
        )}
        {term.stateLabel + getOperator(term, terms[index + 1])}
      </AppText>
    );
  }

  // Each side is one item of a wrapping row, so a line breaks at the arrow first.
  return (
    <View style={[styles.row, style]}>
      {[...new Set(terms.map(term => term.side))].map(side => (
        <AppText
          key={side}
          variant={variant}
          numberOfLines={MAX_LINES_PER_SIDE}
          style={styles.side}
        >
          {terms.map((term, index) => term.side === side && renderTerm(term, index))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  side: { maxWidth: '100%' },
});
