import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectDefaultGasConditions,
  selectSigFigs,
  selectTemperatureUnit,
  selectThemePreference,
  settingsChanged,
} from '../../store/settingsSlice';
import { formatSignificant } from '../../utils/format/formatNumber';
import { formatTemperature } from '../../utils/format/formatTemperature';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { SelectField } from '../components/SelectField';
import { useAppNavigation } from '../components/useAppNavigation';
import { LinkRow } from './LinkRow';
import { RecentsSetting } from './RecentsSetting';
import {
  describeGasPreset,
  GAS_OPTIONS,
  SIG_FIGS_OPTIONS,
  TEMPERATURE_OPTIONS,
  THEME_OPTIONS,
} from './settingOptions';
import { SettingRow } from './SettingRow';
import { SettingsNotice } from './SettingsNotice';

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const gasConditions = useAppSelector(selectDefaultGasConditions);
  const sigFigs = useAppSelector(selectSigFigs);
  const tempUnit = useAppSelector(selectTemperatureUnit);
  const theme = useAppSelector(selectThemePreference);

  return (
    <Screen title="Settings">
      <SettingsNotice />
      <Card title="Calculations">
        <SettingRow title="Default gas conditions" description={describeGasPreset(gasConditions)}>
          <SelectField
            label="Default gas conditions"
            options={GAS_OPTIONS}
            value={gasConditions}
            onChange={value => dispatch(settingsChanged({ gasConditions: value }))}
          />
        </SettingRow>
        <Divider />
        <SettingRow
          title="Significant figures"
          description={`Two thirds of a mole shows as ${formatSignificant(2 / 3, sigFigs)} mol`}
          isStacked
        >
          <SegmentedControl
            label="Significant figures"
            options={SIG_FIGS_OPTIONS}
            value={sigFigs}
            onChange={value => dispatch(settingsChanged({ sigFigs: value }))}
          />
        </SettingRow>
      </Card>
      <Card title="Display">
        <SettingRow
          title="Temperature unit"
          description={`Ice melts at ${formatTemperature(0, tempUnit)}`}
        >
          <SelectField
            label="Temperature unit"
            options={TEMPERATURE_OPTIONS}
            value={tempUnit}
            onChange={value => dispatch(settingsChanged({ tempUnit: value }))}
          />
        </SettingRow>
        <Divider />
        <SettingRow title="Theme" description="System follows your device’s setting" isStacked>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={value => dispatch(settingsChanged({ theme: value }))}
          />
        </SettingRow>
      </Card>
      <Card>
        <RecentsSetting />
        <Divider />
        <LinkRow
          title="About"
          description="Version, data sources and licenses"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
