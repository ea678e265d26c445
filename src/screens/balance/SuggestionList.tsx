import type { ReactElement } from 'react';
import { useCatalog } from '../../store/hooks';
import { previewEquation, type PreviewTerm, type Suggestion } from '../../utils/chemistry';
import { formatEquation } from '../../utils/format/formatEquation';
import { SUGGESTION_CAPTIONS } from '../../utils/format/formatEquationError';
import { formatSpokenEquation } from '../../utils/format/formatSpokenEquation';
import { createThemedStyles, RADII, SPACING } from '../theme';
import { EquationRow } from './EquationRow';
import { TypesetEquation } from './TypesetEquation';

interface SuggestionListProps {
  suggestions: Suggestion[];
  onSelect: (inputText: string) => void;
}

function formatReading(terms: PreviewTerm[]): string {
  const species = terms.map(term => ({
    ...term,
    coefficient: 1,
    formula: term.coefficientText + term.formula,
  }));
  return formatSpokenEquation(formatEquation({ species }));
}

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps): ReactElement[] {
  const styles = useStyles();
  const catalog = useCatalog();

  return suggestions.map(({ kind, inputText }, index) => {
    const terms = previewEquation(inputText, catalog);
    return (
      <EquationRow
        key={inputText}
        caption={kind === 'correction' && index > 0 ? 'Or' : SUGGESTION_CAPTIONS[kind]}
        spokenText={formatReading(terms)}
        onPress={() => onSelect(inputText)}
        style={styles.suggestion}
      >
        <TypesetEquation terms={terms} />
      </EquationRow>
    );
  });
}

const useStyles = createThemedStyles(colors => ({
  suggestion: {
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
}));
