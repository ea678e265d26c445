import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import packageJson from '../../../package.json';
import { useAppSelector, useCatalog } from '../../store/hooks';
import { selectDataLoadedAt } from '../../store/storageSlice';
import { formatDate } from '../../utils/format/formatDate';
import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { Card } from '../components/Card';
import { DetailRow } from '../components/DetailRow';
import { Divider } from '../components/Divider';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { SPACING } from '../theme';
import { CreditList } from './CreditList';
import { DATA_CREDITS, DESIGN_CREDITS, LIBRARY_COPYRIGHTS } from './credits';
import { LinkRow } from './LinkRow';
import { MIT_LICENSE_PARAGRAPHS } from './mitLicense';

const LIBRARY_CREDITS = Object.entries(LIBRARY_COPYRIGHTS).map(([name, holder]) => ({
  name,
  description: `© ${holder}`,
}));

export function AboutScreen(): ReactElement {
  const { dataVersion } = useCatalog();
  const dataLoadedAt = useAppSelector(selectDataLoadedAt);
  const [areLibrariesVisible, setAreLibrariesVisible] = useState(false);

  return (
    <Screen title="About">
      <Card variant="result">
        <View style={styles.nameRow}>
          <Icon name="scale-balance" color="resultAccent" size={34} />
          <AppText variant="result" color="resultText">
            Molwright
          </AppText>
        </View>
        <AppText color="resultSecondary">
          Molwright works offline and has no account. Nothing leaves your device, unless you copy or
          share it yourself.
        </AppText>
      </Card>
      <Card>
        <DetailRow name="App version" value={packageJson.version} />
        <Divider />
        <DetailRow name="Data version" value={String(dataVersion)} />
        {dataLoadedAt !== null && (
          <>
            <Divider />
            <DetailRow name="Data installed" value={formatDate(dataLoadedAt)} />
          </>
        )}
      </Card>
      <Card title="Data sources">
        <CreditList credits={DATA_CREDITS} />
      </Card>
      <Card title="Licenses">
        <CreditList credits={DESIGN_CREDITS} />
        <Divider />
        <LinkRow
          title="Open-source libraries"
          description={`${LIBRARY_CREDITS.length} libraries under the MIT License`}
          onPress={() => setAreLibrariesVisible(true)}
        />
      </Card>
      <BottomSheet
        title="Open-source libraries"
        isVisible={areLibrariesVisible}
        onClose={() => setAreLibrariesVisible(false)}
      >
        <Card title="Each under the MIT License, below">
          <CreditList credits={LIBRARY_CREDITS} />
        </Card>
        <Card title="MIT License">
          {MIT_LICENSE_PARAGRAPHS.map(paragraph => (
            <AppText key={paragraph} variant="caption" color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </Card>
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
});
