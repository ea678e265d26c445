const FEATURES = 'balance|stoichiometry|substances|periodicTable|favorites|settings';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport('no-unresolved-imports', {}, { couldNotResolve: true }),
    forbidImport(
      'utils-is-pure',
      { path: '^src/utils/' },
      { pathNot: ['^src/utils/', '^node_modules/fraction\\.js/'] },
    ),
    forbidImport(
      'api-imports-utils-only',
      { path: '^src/api/' },
      { path: '^src/(screens|store)/' },
    ),
    forbidImport('store-imports-no-screens', { path: '^src/store/' }, { path: '^src/screens/' }),
    forbidImport('screens-reach-api-by-store', { path: '^src/screens/' }, { path: '^src/api/' }),
    forbidImport(
      'features-are-independent',
      { path: `^src/screens/(${FEATURES})/` },
      { path: `^src/screens/(${FEATURES}|navigation)/`, pathNot: '^src/screens/$1/' },
    ),
    forbidImport(
      'shared-ui-imports-no-feature',
      { path: '^src/screens/(components|theme)/' },
      { path: `^src/screens/(${FEATURES}|navigation)/` },
    ),
    forbidImport(
      'native-adapters-from-entry-point-only',
      { path: '^src/', pathNot: '^src/api/native/' },
      { path: '^src/api/native/' },
    ),
    forbidImport('release-imports-no-tooling', {}, { path: '^(dev|test|scripts)/' }),
    forbidImport(
      'modal-library-in-one-component',
      { pathNot: '^src/screens/components/Overlay\\.tsx$' },
      { path: '^node_modules/react-native-modal/' },
    ),
    forbidImport(
      'picker-library-in-one-component',
      { pathNot: '^src/screens/components/OptionPicker\\.tsx$' },
      { path: '^node_modules/react-native-dropdown-picker/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
