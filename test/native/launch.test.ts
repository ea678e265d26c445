import { readdirSync } from 'node:fs';
import { COLORS } from '../../src/screens/theme/colors';
import {
  INFO_PLIST_PATH,
  readJson,
  readPlist,
  readXcodeBuildPhase,
  readXml,
  resolvePath,
} from './projectFiles';

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])("Android's %s window colors equal the theme's", (scheme, resourceDirectory) => {
  const { resources } = readXml(`android/app/src/main/res/${resourceDirectory}/colors.xml`);

  expect(resources.color).toContainEqual({
    name: 'background',
    '#text': COLORS[scheme].background,
  });
  expect(resources.color).toContainEqual({ name: 'accent', '#text': COLORS[scheme].accent });
});

test("the iOS launch screen's backgrounds equal the theme's", () => {
  const { colors } = readJson('ios/Molwright/Images.xcassets/Background.colorset/Contents.json');
  const hexColors = colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(hexColors).toEqual([COLORS.light.background, COLORS.dark.background]);
});

test('Xcode compiles every Swift file', () => {
  const swiftFiles = readdirSync(resolvePath('ios/Molwright')).filter(name =>
    name.endsWith('.swift'),
  );

  expect(readXcodeBuildPhase('Sources').sort()).toEqual(swiftFiles.sort());
});

test('an iPhone rotates to landscape', () => {
  expect(readPlist(INFO_PLIST_PATH).UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});
