import { GRADLE_BUILD_PATH, readText } from './projectFiles';

test('the Android release build type uses no signing configuration but its own', () => {
  const [, releaseBuildType] = readText(GRADLE_BUILD_PATH).match(/buildTypes \{.*?release \{(.*)/s);

  expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});
