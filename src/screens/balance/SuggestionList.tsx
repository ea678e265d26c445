import type { ReactElement } from 'react';
import type { Suggestion } from '../../utils/chemistry';
import { SUGGESTION_CAPTIONS } from '../../utils/format/formatEquationError';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { EquationRow } from './EquationRow';

interface SuggestionListProps {
  suggestions: Suggestion[];
  onSelect: (inputText: string) => void;
}

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps): ReactElement[] {
  const styles = useStyles();
  return suggestions.map(({ kind, inputText }) => (
    <EquationRow
      key={inputText}
      caption={SUGGESTION_CAPTIONS[kind]}
      inputText={inputText}
      isTypeset
      onSelect={onSelect}
      style={styles.suggestion}
    />
  ));
}

const useStyles = createThemedStyles(colors => ({
  suggestion: {
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
}));
