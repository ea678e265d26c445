import { render } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { advanceTime } from '../../test/renderApp';
import { loadCatalog } from '../api/catalog/loadCatalog';
import { App } from '../App';

test.each(['substances', 'substanceIndex'])('loads %s only after the first render', async field => {
  const getter = jest.spyOn(loadCatalog(), field, 'get');

  render(<App services={createTestServices()} />);
  expect(getter).not.toHaveBeenCalled();

  await advanceTime(10);
  expect(getter).toHaveBeenCalled();
  getter.mockRestore();
});
