import { findToolingSources } from './findToolingSources';

test.each(['dev/main.tsx', 'test/renderApp.tsx', 'scripts/findChromium.ts', 'src/App.test.tsx'])(
  'reports %s',
  relativePath => {
    expect(findToolingSources([`/app/${relativePath}`], '/app')).toEqual([relativePath]);
  },
);

test.each(['index.js', 'src/App.tsx', 'node_modules/library/dev/index.js'])(
  'accepts %s',
  relativePath => {
    expect(findToolingSources([`/app/${relativePath}`], '/app')).toEqual([]);
  },
);

test('accepts a project that is itself in a directory named dev', () => {
  expect(findToolingSources(['/home/dev/app/index.js'], '/home/dev/app')).toEqual([]);
});
