import {
  ANDROID_MANIFEST_PATH,
  findDependencyFiles,
  readPlist,
  readXcodeBuildPhase,
  readXml,
} from './projectFiles';

const PRIVACY_MANIFEST_PATH = 'ios/Molwright/PrivacyInfo.xcprivacy';

function readApiReasons(manifestPath: string) {
  return readPlist(manifestPath).NSPrivacyAccessedAPITypes.flatMap(api =>
    api.NSPrivacyAccessedAPITypeReasons.map(reason => `${api.NSPrivacyAccessedAPIType} ${reason}`),
  );
}

describe('the iOS privacy manifest', () => {
  test('is copied into the app', () => {
    expect(readXcodeBuildPhase('Resources')).toContain('PrivacyInfo.xcprivacy');
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist(PRIVACY_MANIFEST_PATH)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares exactly the API reasons that the dependencies declare', () => {
    const expectedReasons = findDependencyFiles(/\.xcprivacy$/).flatMap(readApiReasons);

    expect(new Set(readApiReasons(PRIVACY_MANIFEST_PATH))).toEqual(new Set(expectedReasons));
  });
});

describe('Android backup', () => {
  test('is disabled in the manifest', () => {
    expect(readXml(ANDROID_MANIFEST_PATH).manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the stored files from %s', mode => {
    const rules = readXml('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(rules['data-extraction-rules'][mode].exclude).toContainEqual({
      domain: 'file',
      path: '.',
    });
  });
});
