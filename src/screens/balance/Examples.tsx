import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { SectionTitle } from '../components/SectionTitle';
import { SPACING } from '../theme';
import { EquationRow } from './EquationRow';

const EXAMPLES = [
  { caption: 'Burning propane', inputText: 'C3H8 + O2 -> CO2 + H2O' },
  { caption: 'With brackets', inputText: 'Al + H2SO4 = Al2(SO4)3 + H2' },
  { caption: 'Ions and states', inputText: 'Cu(s) + Ag+(aq) -> Cu2+(aq) + Ag(s)' },
  { caption: 'A half-reaction', inputText: 'MnO4- + H+ + e- -> Mn2+ + H2O' },
  { caption: 'A hydrate', inputText: 'CuSO4·5H2O -> CuSO4 + H2O' },
  { caption: 'In words', inputText: 'nitrogen + hydrogen -> ammonia' },
];

export function Examples({ onSelect }: { onSelect: (inputText: string) => void }): ReactElement {
  return (
    <>
      <SectionTitle title="Try an example" />
      <Card style={styles.card}>
        {EXAMPLES.map(({ caption, inputText }, index) => (
          <Fragment key={caption}>
            {index > 0 && <Divider />}
            <EquationRow
              caption={caption}
              spokenText={inputText}
              onPress={() => onSelect(inputText)}
            >
              <AppText variant="bodyMedium">{inputText}</AppText>
            </EquationRow>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACING.xs } });
