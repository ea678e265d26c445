import {
  ANDROID_MANIFEST_PATH,
  findDependencyFiles,
  INFO_PLIST_PATH,
  readPlist,
  readXml,
} from './projectFiles';

function readPermissions(manifestPath: string) {
  return Object.entries(readXml(manifestPath).manifest)
    .filter(([tagName]) => tagName.startsWith('uses-permission'))
    .flatMap(([, elements]) => elements)
    .map(element => element['android:name']);
}

test('the Android release manifest requests no permission', () => {
  expect(readPermissions(ANDROID_MANIFEST_PATH)).toEqual([]);
});

test('the Android debug manifest requests only the network, for Metro', () => {
  expect(readPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
    'android.permission.INTERNET',
  ]);
});

test('no npm dependency merges a permission into the Android release manifest', () => {
  const manifestPaths = findDependencyFiles(/\/src\/(main|release)\/AndroidManifest\w*\.xml$/);

  expect(manifestPaths).not.toHaveLength(0);
  expect(manifestPaths.filter(manifestPath => readPermissions(manifestPath).length > 0)).toEqual(
    [],
  );
});

test('Info.plist asks for no protected resource', () => {
  const keys = Object.keys(readPlist(INFO_PLIST_PATH));

  expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([]);
});
