import {
  GRADLE_BUILD_PATH,
  INFO_PLIST_PATH,
  readJson,
  readPlist,
  readText,
  readXcodeSetting,
  readXml,
} from './projectFiles';

const { name, displayName } = readJson('app.json');

function readGradleSetting(settingName: string) {
  return readText(GRADLE_BUILD_PATH).match(new RegExp(`^ +${settingName} "?(.*?)"?$`, 'm'))[1];
}

test.each([
  'android/app/src/main/java/com/molwright/app/MainActivity.kt',
  'ios/Molwright/SceneDelegate.swift',
])('%s starts the component that index.js registers', sourcePath => {
  expect(readText(sourcePath)).toContain(`"${name}"`);
});

test('both launchers show the display name of app.json', () => {
  const { resources } = readXml('android/app/src/main/res/values/strings.xml');

  expect(resources.string).toEqual({ name: 'app_name', '#text': displayName });
  expect(readPlist(INFO_PLIST_PATH).CFBundleDisplayName).toBe(displayName);
});

test.each([
  ['applicationId', 'PRODUCT_BUNDLE_IDENTIFIER'],
  ['versionCode', 'CURRENT_PROJECT_VERSION'],
])("Gradle's %s equals Xcode's %s", (gradleName, xcodeName) => {
  expect(new Set(readXcodeSetting(xcodeName))).toEqual(new Set([readGradleSetting(gradleName)]));
});

test('both projects have the version of package.json', () => {
  const { version } = readJson('package.json');

  expect(readGradleSetting('versionName')).toBe('packageJson.version');
  expect(new Set(readXcodeSetting('MARKETING_VERSION'))).toEqual(new Set([version]));
});
