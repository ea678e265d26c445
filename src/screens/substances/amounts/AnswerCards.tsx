import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { copyText } from '../../../store/textThunks';
import { formatAnswerText, type ToolAnswer } from '../../../utils/format/amounts/toolAnswer';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { StepsCard } from '../../components/StepsCard';
import { createThemedStyles, SPACING } from '../../theme';

export function AnswerCards({ answer }: { answer: ToolAnswer }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { results, instruction, note, steps } = answer;
  const isSingle = results.length === 1;

  return (
    <>
      <Card variant="result">
        <View style={styles.results}>
          {results.map(({ name, value }) => (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${name}: ${value}`}
              style={!isSingle && styles.resultRow}
            >
              <AppText variant="label" color="resultSecondary">
                {name}
              </AppText>
              <AppText variant={isSingle ? 'result' : 'value'} color="resultAccent">
                {value}
              </AppText>
            </View>
          ))}
        </View>
        <View style={styles.footer}>
          <View style={styles.texts}>
            {instruction !== undefined && (
              <AppText variant="heading" color="resultText">
                {instruction}
              </AppText>
            )}

            <AppText variant="caption" color="resultSecondary">
              {note}
            </AppText>
          </View>
          <IconButton
            label="Copy result"
            icon="content-copy"
            iconSize={20}
            color="resultText"
            background="resultControl"
            onPress={() => dispatch(copyText(formatAnswerText(answer)))}
          />
        </View>
      </Card>
      <StepsCard title="Steps" steps={steps} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  results: { gap: SPACING.sm },
  resultRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.resultControl,
  },
  texts: { flex: 1, gap: SPACING.xs },
}));
