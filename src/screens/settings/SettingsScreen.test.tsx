import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createTestServices } from '../../../test/createTestServices';
import format1Values from '../../../test/fixtures/storageFormat1.json';
import {
  advanceTime,
  pressButton,
  pressRadio,
  renderApp,
  selectOption,
  submitEquation,
} from '../../../test/renderApp';
import { loadCatalog } from '../../api/catalog/loadCatalog';

async function renderSettings(storage = createMemoryStorage()) {
  const services = await renderApp(createTestServices(storage));
  await pressButton('Settings');
  return services;
}

test('significant figures apply to a result that is already on the screen', async () => {
  await renderApp();
  await submitEquation('H2 + O2 -> H2O');
  await pressButton('Settings');

  await pressRadio('6');
  await pressButton('Back');

  expect(screen.getByText('18.0150')).toBeOnTheScreen();
});

test('the default gas conditions apply to Stoichiometry', async () => {
  await renderSettings();

  await selectOption('Default gas conditions', 'SATP');
  await pressButton('Back');
  await submitEquation('H2 + O2 -> H2O');
  await pressButton('Stoichiometry');

  expect(screen.getByText(/^SATP/)).toBeOnTheScreen();
});

test('a setting survives a restart', async () => {
  const { storage } = await renderSettings();
  await pressRadio('5');
  await advanceTime(100);
  screen.unmount();

  await renderSettings(storage);

  expect(screen.getByRole('radio', { name: '5' })).toBeChecked();
});

test('a chosen theme is passed to the system', async () => {
  const { appearance } = await renderSettings();

  await pressRadio('Dark');
  await pressRadio('System');

  expect(appearance.setTheme.mock.calls).toEqual([['dark'], ['system']]);
});

test.each([
  ['Clear', 'None to clear'],
  ['Cancel', '2 on the Balance tab'],
])('after %s, the recent equations are described as "%s"', async (buttonName, expectedText) => {
  await renderSettings(createMemoryStorage(format1Values));
  await pressButton('Clear recent equations');

  fireEvent.press(screen.getAllByRole('button', { name: buttonName }).at(-1));
  await advanceTime(500);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Retry loads the settings after a failed read', async () => {
  const storage = createMemoryStorage(format1Values);
  storage.faults.isReadFailing = true;
  await renderSettings(storage);
  storage.faults.isReadFailing = false;

  await pressButton('Retry');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

describe('About', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton(/^About/);
  });

  test('shows the app version and the data version', () => {
    expect(screen.getByLabelText(`App version: ${version}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Data version: ${loadCatalog().dataVersion}`)).toBeOnTheScreen();
  });

  test('says that nothing leaves the device', () => {
    expect(screen.getByText(/Nothing leaves your device/)).toBeOnTheScreen();
  });

  test('lists the libraries with their license', async () => {
    await pressButton(/^Open-source libraries/);

    expect(screen.getByText('redux-persist')).toBeOnTheScreen();
    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
