import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../store/hooks';
import { findSubstancesByFormula } from '../../../utils/catalog';
import type { ParsedFormula } from '../../../utils/chemistry/types';
import { typesetFormula } from '../../../utils/format/typesetFormula';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../components/useAppNavigation';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme';

const INITIAL_COUNT = 3;
const PAGE_SIZE = 20;

interface CatalogMatchesProps {
  formula: ParsedFormula;
  /** False for an empirical formula, of which the substance may be any multiple. */
  isMolecular: boolean;
}

export function CatalogMatches({ formula, isMolecular }: CatalogMatchesProps): ReactElement | null {
  const navigation = useAppNavigation();
  const matches = findSubstancesByFormula(formula, useCatalog());
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const formulaText = typesetFormula(formula.formula);
  if (matches.length === 0) {
    return isMolecular ? (
      <Card title="In the catalog">
        <AppText>{`No substance has the formula ${formulaText}.`}</AppText>
      </Card>
    ) : null;
  }

  return (
    <Card
      title={isMolecular ? 'In the catalog' : `If ${formulaText} is the whole formula`}
      titleAccessory={matches.length === 1 ? '1 match' : `${matches.length} matches`}
      style={styles.card}
    >
      {matches.slice(0, visibleCount).map(({ id, name }, index) => (
        <View key={id}>
          {index > 0 && <Divider />}
          <Touchable
            label={name}
            onPress={() => navigation.push('SubstanceDetail', { substanceId: id })}
            style={styles.row}
          >
            <AppText variant="bodyMedium" style={styles.name}>
              {name}
            </AppText>
            <Icon name="chevron-right" size={20} />
          </Touchable>
        </View>
      ))}
      {matches.length > visibleCount && (
        <>
          <Divider />
          <Touchable
            label="Show more"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            style={styles.row}
          >
            <AppText variant="bodyMedium" color="accent">
              Show more
            </AppText>
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
});
