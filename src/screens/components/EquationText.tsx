import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side, Species } from '../../utils/chemistry/types';
import { formatEquation } from '../../utils/format/formatEquation';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { HAIR_SPACE, NO_BREAK_SPACE, TYPOGRAPHY, type ColorName, type TextVariant } from '../theme';
import { AppText } from './AppText';

export type EquationTerm = Pick<Species, 'side' | 'coefficient' | 'formula' | 'stateLabel'>;

const SIDES: Side[] = ['reactant', 'product'];
const TERM_GAP_EM = 0.27;

const PALETTES = {
  plain: { formula: 'text', coefficient: 'accent', secondary: 'textSecondary' },
  result: { formula: 'resultText', coefficient: 'resultAccent', secondary: 'resultSecondary' },
} satisfies Record<string, Record<string, ColorName>>;

interface EquationTextProps {
  species: EquationTerm[];
  variant?: TextVariant;
  /** The kind of card that the equation is on. */
  surface?: keyof typeof PALETTES;
}

/** Each side is a wrapping row inside a wrapping row, so lines break at the arrow first. */
export function EquationText({
  species,
  variant = 'strong',
  surface = 'plain',
}: EquationTextProps): ReactElement {
  const palette = PALETTES[surface];
  const rowStyle = [styles.row, { columnGap: TYPOGRAPHY[variant].fontSize * TERM_GAP_EM }];

  function renderTerm(term: EquationTerm, index: number, terms: EquationTerm[]): ReactElement {
    const sideEnd = term.side === 'reactant' ? `${NO_BREAK_SPACE}→` : '';
    const operator = index < terms.length - 1 ? `${NO_BREAK_SPACE}+` : sideEnd;
    return (
      <AppText key={index} variant={variant} color={palette.formula} style={styles.term}>
        {term.coefficient !== 1 && (
          <AppText variant={variant} color={palette.coefficient}>
            {term.coefficient + HAIR_SPACE}
          </AppText>
        )}
        {typesetFormula(term.formula)}
        <AppText variant={variant} color={palette.secondary}>
          {term.stateLabel + operator}
        </AppText>
      </AppText>
    );
  }

  return (
    <View accessible role="math" aria-label={formatEquation({ species })} style={rowStyle}>
      {SIDES.map(side => (
        <View key={side} style={rowStyle}>
          {species.filter(term => term.side === side).map(renderTerm)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, maxWidth: '100%' },
  term: { maxWidth: '100%' },
});
