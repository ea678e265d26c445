import type { ReactElement } from 'react';
import type { EquationError } from '../../utils/chemistry';
import type { SourceRange } from '../../utils/chemistry/types';
import { formatEquationError } from '../../utils/format/formatEquationError';
import { AppText } from '../components/AppText';
import { Notice } from '../components/Notice';
import { createThemedStyles, SPACING } from '../theme';
import { SuggestionList } from './SuggestionList';

const CONTEXT_LENGTH = 14;
const MAX_MARKED_LENGTH = 40;
const THIN_SPACE = '\u2009';
const NO_BREAK_SPACE = '\u00A0';

function ErrorExcerpt({
  inputText,
  range,
}: {
  inputText: string;
  range: SourceRange;
}): ReactElement {
  const styles = useStyles();
  const start = Math.max(0, range.start - CONTEXT_LENGTH);
  const end = Math.min(range.end + CONTEXT_LENGTH, range.start + MAX_MARKED_LENGTH);
  const markedText = inputText.slice(range.start, Math.min(range.end, end));

  return (
    <AppText color="textSecondary">
      {(start > 0 ? '… ' : '') + inputText.slice(start, range.start)}
      <AppText variant="bodyMedium" color="onError" style={styles.mark}>
        {THIN_SPACE + markedText.replace(/\s/g, NO_BREAK_SPACE) + THIN_SPACE}
      </AppText>
      {inputText.slice(range.end, end) + (end < inputText.length ? ' …' : '')}
    </AppText>
  );
}

interface BalanceErrorProps {
  inputText: string;
  error: EquationError;
  onSelect: (inputText: string) => void;
}

export function BalanceError({ inputText, error, onSelect }: BalanceErrorProps): ReactElement {
  const { title, explanation } = formatEquationError(error);

  return (
    <Notice tone="error" title={title}>
      {error.range && <ErrorExcerpt inputText={inputText} range={error.range} />}
      <AppText color="textSecondary">{explanation}</AppText>
      <SuggestionList suggestions={error.suggestions} onSelect={onSelect} />
    </Notice>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: { borderRadius: SPACING.xs, backgroundColor: colors.error },
}));
