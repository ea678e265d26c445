import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSigFigs } from '../../../store/settingsSlice';
import { copyText } from '../../../store/textThunks';
import type { FormulaFit } from '../../../utils/chemistry/composition/findFormula';
import type { ParsedFormula } from '../../../utils/chemistry/types';
import { formatQuantity } from '../../../utils/format/formatQuantity';
import { typesetFormula } from '../../../utils/format/typesetFormula';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../theme';

interface FormulaCardProps {
  fit: FormulaFit;
  isCertain: boolean;
}

export function FormulaCard({
  fit: { empirical, molecular },
  isCertain,
}: FormulaCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const sigFigs = useAppSelector(selectSigFigs);
  const answer = molecular ?? empirical;

  function renderFormula(name: string, shown: ParsedFormula): ReactElement {
    const title = isCertain ? name : `${name}, closest fit`;
    return (
      <View accessible role="group" aria-label={`${title}: ${shown.formula}`}>
        <AppText variant="label" color="resultSecondary">
          {title}
        </AppText>
        <View style={styles.values}>
          <AppText
            variant={shown === answer ? 'result' : 'value'}
            color={shown === answer ? 'resultAccent' : 'resultText'}
            style={styles.formula}
          >
            {typesetFormula(shown.formula)}
          </AppText>
          <AppText color="resultSecondary">
            {formatQuantity({ value: shown.molarMass, unit: 'g/mol' }, sigFigs)}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <Card variant="result" style={styles.card}>
      <View style={styles.formulas}>
        {molecular && renderFormula('Molecular formula', molecular)}
        {renderFormula('Empirical formula', empirical)}
      </View>
      <IconButton
        label="Copy formula"
        icon="content-copy"
        iconSize={20}
        color="resultText"
        background="resultControl"
        onPress={() => dispatch(copyText(answer.formula))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  formula: { maxWidth: '100%' },
  formulas: { flex: 1, gap: SPACING.md },
});
