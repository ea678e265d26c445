import type { ReactElement } from 'react';
import { typesetFormula } from '../../utils/format/typesetFormula';
import { AppText, type AppTextProps } from './AppText';

interface FormulaTextProps extends Omit<AppTextProps, 'children'> {
  /** Plain form, which is also the accessible name. */
  formula: string;
}

export function FormulaText({ formula, ...textProps }: FormulaTextProps): ReactElement {
  return (
    <AppText role="math" aria-label={formula} {...textProps}>
      {typesetFormula(formula)}
    </AppText>
  );
}
