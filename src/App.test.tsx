import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createMemoryStorage } from '../test/createMemoryStorage';
import { createTestServices } from '../test/createTestServices';
import { advanceTime, pressButton, renderApp, submitEquation } from '../test/renderApp';

async function renderWithReadDelay(delayMs: number) {
  const storage = createMemoryStorage({ settings: '{"version":1,"theme":"dark"}' });
  storage.faults.delayMs = delayMs;
  return renderApp(createTestServices(storage));
}

test('the screens stay covered until the stored theme applies', async () => {
  const { appearance } = await renderWithReadDelay(50);
  expect(screen.getByTestId('launch-cover')).toBeOnTheScreen();

  await advanceTime(50);

  expect(screen.queryByTestId('launch-cover')).toBeNull();
  expect(appearance.setTheme).toHaveBeenCalledWith('dark');
});

test('a slow read does not block balancing', async () => {
  await renderWithReadDelay(60_000);

  await advanceTime(400);
  await submitEquation('H2 + O2 -> H2O');

  expect(screen.queryByTestId('launch-cover')).toBeNull();
  expect(screen.getByLabelText('2H2 + O2 → 2H2O')).toBeOnTheScreen();
});

// Android suspends timers in the background, so this test runs none.
test('going to the background writes pending changes without waiting for a timer', async () => {
  const { storage } = await renderApp();
  await pressButton('Settings');
  fireEvent.press(screen.getByRole('radio', { name: '5' }));

  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  });

  expect(JSON.parse(storage.values.get('settings'))).toEqual({ version: 1, sigFigs: 5 });
});
