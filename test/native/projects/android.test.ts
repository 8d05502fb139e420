import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { findCaptures, hasFile, listFiles, readText } from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/app/doselight`;
const XML_PATHS = listFiles(SOURCE_DIRECTORY, /\.xml$/);
const ALL_XML = XML_PATHS.map(readText).join('\n');

function parseXml(relativePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readText(`${SOURCE_DIRECTORY}/${relativePath}`));
}

/** `reference` has the form `type/name`. */
function hasResource(reference: string): boolean {
  const [type, name] = reference.split('/');
  const filePaths = listFiles(SOURCE_DIRECTORY, new RegExp(`/res/${type}[^/]*/${name}\\.`));
  return filePaths.length > 0 || ALL_XML.includes(`<${type} name="${name}"`);
}

const { manifest } = parseXml('main/AndroidManifest.xml');

describe('Android project', () => {
  it.each(XML_PATHS)('has well-formed XML in %s', filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
  });

  it.each(findCaptures(ALL_XML, /@(\w+\/\w+)/g))('defines the resource %s', reference => {
    expect(hasResource(reference)).toBe(true);
  });

  it('defines the icon that notifications name', () => {
    const source = readText('src/native/reminders/notificationContent.ts');

    const [iconName] = findCaptures(source, /smallIcon: '(\w+)'/g);

    expect(hasResource(`drawable/${iconName}`)).toBe(true);
  });

  it.each(
    [manifest.application, manifest.application.activity, manifest.application.receiver].map(
      ({ name }) => name,
    ),
  )('defines the class %s', className => {
    expect(hasFile(`${KOTLIN_DIRECTORY}/${className.slice(1)}.kt`)).toBe(true);
  });

  it('starts the component that index.js registers', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(`String = "${appName}"`);
  });

  it('requests Notifee from its own repository only', () => {
    expect(readText('android/build.gradle')).toMatch(
      /exclusiveContent \{.+android\/libs.+includeGroup "app\.notifee"/s,
    );
  });

  it('is not mirrored on a right-to-left phone', () => {
    expect(manifest.application.supportsRtl).toBe('false');
  });

  it.each(['TIME_SET', 'TIMEZONE_CHANGED'])('receives the broadcast %s', action => {
    expect(manifest.application.receiver['intent-filter'].action).toContainEqual({
      name: `android.intent.action.${action}`,
    });
  });

  it.each([
    ['TimeChange', 'TimeChangeReceiver.kt', 'createNotificationEventSource.ts'],
    ['insistentReminders', 'InsistentChannel.kt', 'notificationContent.ts'],
  ])('shares the identifier %s of %s with %s', (identifier, kotlinFile, adapterFile) => {
    expect(readText(`${KOTLIN_DIRECTORY}/${kotlinFile}`)).toContain(`= "${identifier}"`);
    expect(readText(`src/native/reminders/${adapterFile}`)).toContain(`= '${identifier}'`);
  });

  it('defines the sound that the insistent channel names', () => {
    const source = readText(`${KOTLIN_DIRECTORY}/InsistentChannel.kt`);

    const [reference] = findCaptures(source, /(raw\/\w+)/g);

    expect(hasResource(reference)).toBe(true);
  });

  it('has the version of package.json', () => {
    expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });
});

describe('Android privacy', () => {
  it('declares only the permissions that the app needs', () => {
    expect(manifest['uses-permission']).toEqual([
      { name: 'android.permission.POST_NOTIFICATIONS' },
      { name: 'android.permission.RECEIVE_BOOT_COMPLETED' },
      { name: 'android.permission.SCHEDULE_EXACT_ALARM' },
      { name: 'android.permission.USE_BIOMETRIC' },
    ]);
  });

  it.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'USE_FULL_SCREEN_INTENT',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s from the release', permission => {
    const permissions = parseXml('release/AndroidManifest.xml').manifest['uses-permission'];

    expect(permissions).toContainEqual({
      name: `android.permission.${permission}`,
      node: 'remove',
    });
  });

  it('turns backups off', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', section => {
    const rules = parseXml('main/res/xml/data_extraction_rules.xml')['data-extraction-rules'];

    expect(rules[section]).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    });
  });
});
