import { readdirSync } from 'node:fs';
import { FONTS } from '../../src/screens/theme/typography';
import {
  GRADLE_BUILD_PATH,
  INFO_PLIST_PATH,
  readPlist,
  readText,
  readXcodeBuildPhase,
  resolvePath,
} from './projectFiles';

const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const textFontFiles = Object.values(FONTS)
  .map(family => `${family}.ttf`)
  .sort();

test('assets/fonts has one file per font family of the theme', () => {
  expect(readdirSync(resolvePath('assets/fonts')).sort()).toEqual(textFontFiles);
});

test('Gradle packages the assets directory', () => {
  expect(readText(GRADLE_BUILD_PATH)).toContain('main.assets.srcDir "../../assets"');
});

test('Xcode copies the text fonts, and leaves the icon font to its pod', () => {
  const copiedFonts = readXcodeBuildPhase('Resources').filter(name => name.endsWith('.ttf'));

  expect(copiedFonts.sort()).toEqual(textFontFiles);
});

test('Info.plist registers the text fonts and the icon font', () => {
  const expectedFiles = [...textFontFiles, ...readdirSync(resolvePath(ICON_FONT_DIRECTORY))];

  expect(readPlist(INFO_PLIST_PATH).UIAppFonts.sort()).toEqual(expectedFiles.sort());
});
