import { useMemo, type ReactElement } from 'react';
import { useCatalog } from '../../store/hooks';
import { previewEquation, type PreviewTerm } from '../../utils/chemistry';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { AppText, type AppTextProps } from '../components/AppText';

const HAIR_SPACE = '\u200A';
const NO_BREAK_SPACE = '\u00A0';

function getOperator(term: PreviewTerm, nextTerm: PreviewTerm | undefined): string {
  return nextTerm ? `${NO_BREAK_SPACE}${nextTerm.side === term.side ? '+' : '→'} ` : '';
}

/** Typed text as the parser reads it, unbalanced or unfinished. Unread terms are greyed. */
export function TypesetEquation({
  inputText,
  variant = 'strong',
  ...textProps
}: { inputText: string } & Omit<AppTextProps, 'children'>): ReactElement {
  const catalog = useCatalog();
  const terms = useMemo(() => previewEquation(inputText, catalog), [inputText, catalog]);

  return (
    <AppText variant={variant} {...textProps}>
      {terms.map((term, index) => (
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
      ))}
    </AppText>
  );
}
