import type { ReactElement } from 'react';
import type { EquationError } from '../../utils/chemistry';
import type { SourceRange } from '../../utils/chemistry/types';
import { formatEquationError } from '../../utils/format/formatEquationError';
import { AppText } from '../components/AppText';
import { Notice } from '../components/Notice';
import { createThemedStyles, NO_BREAK_SPACE, SPACING } from '../theme';
import { getExcerpt } from './getExcerpt';
import { SuggestionList } from './SuggestionList';

const THIN_SPACE = '\u2009';

function ErrorExcerpt({
  inputText,
  range,
}: {
  inputText: string;
  range: SourceRange;
}): ReactElement {
  const styles = useStyles();
  const { before, marked, after } = getExcerpt(inputText, range);

  return (
    <AppText color="textSecondary">
      {before}
      <AppText variant="bodyMedium" color="onError" style={styles.mark}>
        {THIN_SPACE + marked.replace(/\s/g, NO_BREAK_SPACE) + THIN_SPACE}
      </AppText>
      {after}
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
