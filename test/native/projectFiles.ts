import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const GRADLE_BUILD_PATH = 'android/app/build.gradle';
export const INFO_PLIST_PATH = 'ios/Molwright/Info.plist';
const XCODE_PROJECT_PATH = 'ios/Molwright.xcodeproj/project.pbxproj';

const xmlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

export function resolvePath(relativePath: string) {
  return path.resolve(__dirname, '../..', relativePath);
}

export function readText(relativePath: string) {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

export function readJson(relativePath: string) {
  return JSON.parse(readText(relativePath));
}

export function readXml(relativePath: string) {
  return xmlParser.parse(readText(relativePath));
}

export function readPlist(relativePath: string) {
  return plist.parse(readText(relativePath));
}

/** Returns the value of a build setting in each Xcode configuration that defines it. */
export function readXcodeSetting(name: string) {
  const matches = readText(XCODE_PROJECT_PATH).matchAll(new RegExp(`\\b${name} = "?(.*?)"?;`, 'g'));
  return [...matches].map(match => match[1]);
}

/** Returns the file names in the app target's Sources or Resources build phase. */
export function readXcodeBuildPhase(phaseName: 'Sources' | 'Resources') {
  const matches = readText(XCODE_PROJECT_PATH).matchAll(
    new RegExp(`/\\* (\\S+) in ${phaseName} \\*/,`, 'g'),
  );
  return [...matches].map(match => match[1]);
}

/** Searches the packages under `dependencies`, which are those that autolinking considers. */
export function findDependencyFiles(pathPattern: RegExp) {
  return Object.keys(readJson('package.json').dependencies).flatMap(packageName =>
    readdirSync(resolvePath(`node_modules/${packageName}`), { recursive: true, encoding: 'utf8' })
      .map(filePath => `node_modules/${packageName}/${filePath.replaceAll(path.sep, '/')}`)
      .filter(filePath => pathPattern.test(filePath)),
  );
}
