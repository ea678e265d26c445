import { render, screen, userEvent } from '@testing-library/react-native';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

test('Start again renders the app once the cause of the error is cleared', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let hasFault = true;
  function Content() {
    if (hasFault) {
      throw new Error('Render failed');
    }
    return <AppText>Recovered</AppText>;
  }
  render(
    <ErrorBoundary onRecover={() => (hasFault = false)}>
      <Content />
    </ErrorBoundary>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
