import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../store/hooks';
import { previewEquation } from '../../utils/chemistry';
import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { SPACING } from '../theme';
import { TypesetEquation } from './TypesetEquation';

const TOPICS = [
  {
    title: 'Formulas',
    note: 'Type digits on the line. Capitals are optional unless they change the meaning.',
    examples: ['Ca(OH)2', 'K4[Fe(CN)6]', 'naoh'],
  },
  {
    title: 'Arrows',
    note: 'Most arrows work, pasted ones too.',
    examples: ['O2 -> O3', 'O2 = O3', 'O2 <=> O3'],
  },
  {
    title: 'Ions and electrons',
    note: 'A ^ before the charge is never ambiguous.',
    examples: ['SO4^2-', 'Fe3+', 'NH4+', 'e-'],
  },
  {
    title: 'States',
    note: 'They are kept, and passed on to Stoichiometry.',
    examples: ['H2O(l)', 'NaCl(aq)'],
  },
  {
    title: 'Hydrates and decimals',
    note: 'Use a period, * or · before the water.',
    examples: ['CuSO4.5H2O', 'Fe0.95O'],
  },
  {
    title: 'Names',
    note: 'A name stands for its formula.',
    examples: ['sulfuric acid', 'iron(III) oxide'],
  },
  {
    title: 'Your own coefficients',
    note: 'Type them to have your answer checked.',
    examples: ['2H2O', '1/2 O2'],
  },
  {
    title: 'Pasted text',
    note: 'Bonds, blanks, item numbers and “heat” are ignored.',
    examples: ['CH2=CH2', '__ H₂SO₄'],
  },
];

function TopicList(): ReactElement[] {
  const catalog = useCatalog();
  return TOPICS.map(({ title, note, examples }) => (
    <Card key={title}>
      <View>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      </View>
      {examples.map(inputText => (
        <Fragment key={inputText}>
          <Divider />
          <View accessible style={styles.example}>
            <AppText style={styles.column}>{inputText}</AppText>
            <Icon name="chevron-right" size={18} />
            <TypesetEquation terms={previewEquation(inputText, catalog)} style={styles.column} />
          </View>
        </Fragment>
      ))}
    </Card>
  ));
}

/** The header's help button and its sheet. */
export function NotationHelp({ onOpen }: { onOpen: () => void }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton
        label="How to type equations"
        icon="help-circle-outline"
        iconSize={24}
        onPress={() => {
          onOpen();
          setIsVisible(true);
        }}
      />
      <BottomSheet
        isVisible={isVisible}
        title="How to type equations"
        onClose={() => setIsVisible(false)}
      >
        <TopicList />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { flex: 1 },
});
