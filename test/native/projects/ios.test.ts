import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { LANGUAGES } from '../../../src/shared/i18n/languages';
import { findCaptures, hasFile, listFiles, PROJECT_DIRECTORY, readText } from './projectFiles';

const APP_DIRECTORY = 'ios/Doselight';
const PBXPROJ_PATH = path.join(PROJECT_DIRECTORY, 'ios/Doselight.xcodeproj/project.pbxproj');
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const project = xcode.project(PBXPROJ_PATH).parseSync();

function parsePlist(fileName: string) {
  return plist.parse(readText(`${APP_DIRECTORY}/${fileName}`));
}

function listFileNames(directory: string, pattern: RegExp): string[] {
  return listFiles(directory, pattern)
    .map(filePath => path.basename(filePath))
    .sort();
}

/** Follows each id to its file reference, so that a dangling id throws. */
function listBuildPhaseFileNames(buildPhase: { files: { value: string }[] }): string[] {
  const { PBXBuildFile, PBXFileReference, PBXVariantGroup } = project.hash.project.objects;
  const referencesById = { ...PBXFileReference, ...PBXVariantGroup };
  return buildPhase.files
    .map(({ value }) => referencesById[PBXBuildFile[value].fileRef].name.replaceAll('"', ''))
    .sort();
}

describe('iOS project', () => {
  it.each([
    ...listFiles(APP_DIRECTORY, /\.(plist|entitlements|xcprivacy|storyboard)$/),
    ...listFiles('ios/Doselight.xcodeproj', /\.xcscheme$/),
  ])('has well-formed XML in %s', filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
  });

  it.each(findCaptures(readText(PBXPROJ_PATH), /= "?((?:Doselight|\.\.)\/[^";]+)/g))(
    'has the referenced file %s',
    filePath => {
      expect(hasFile(`ios/${filePath}`)).toBe(true);
    },
  );

  it.each(listFiles(APP_DIRECTORY, /set\/Contents\.json$/))('has the images of %s', filePath => {
    const { images = [] }: { images?: { filename: string }[] } = JSON.parse(readText(filePath));

    const fileNames = images.map(image => image.filename).sort();

    expect(fileNames).toEqual(listFileNames(path.dirname(filePath), /\.png$/));
  });

  it.each(
    findCaptures(
      readText(`${APP_DIRECTORY}/LaunchScreen.storyboard`),
      /<(?:image|namedColor) name="(\w+)"/g,
    ),
  )('has the launch screen asset %s', assetName => {
    expect(listFiles(APP_DIRECTORY, new RegExp(`/${assetName}\\.\\w+set$`))).toHaveLength(1);
  });

  it('compiles every Swift file', () => {
    const fileNames = listBuildPhaseFileNames(project.pbxSourcesBuildPhaseObj());

    expect(fileNames).toEqual(listFileNames(APP_DIRECTORY, /\.swift$/));
  });

  it.each([
    'Images.xcassets',
    'InfoPlist.strings',
    'insistent.wav',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
    ...listFileNames('assets/fonts', /\.ttf$/),
  ])('copies the resource %s', fileName => {
    expect(listBuildPhaseFileNames(project.pbxResourcesBuildPhaseObj())).toContain(fileName);
  });

  it('registers every font', () => {
    expect(parsePlist('Info.plist').UIAppFonts.sort()).toEqual(
      listFileNames('assets/fonts', /\.ttf$/),
    );
  });

  describe.each(['Debug', 'Release'])('%s configuration', configuration => {
    it.each([
      ['PRODUCT_BUNDLE_IDENTIFIER', 'app.doselight'],
      ['MARKETING_VERSION', version],
      ['CODE_SIGN_ENTITLEMENTS', 'Doselight/Doselight.entitlements'],
    ])('sets %s to %s', (setting, expectedValue) => {
      expect(project.getBuildProperty(setting, configuration)).toBe(expectedValue);
    });
  });

  it('starts the component that index.js registers', () => {
    expect(readText(`${APP_DIRECTORY}/AppDelegate.swift`)).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  it('raises the deployment target of every pod target', () => {
    expect(readText('ios/Podfile')).toMatch(
      /pods_project\.targets.+\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s,
    );
  });

  it('declares its use of encryption', () => {
    expect(parsePlist('Info.plist').ITSAppUsesNonExemptEncryption).toBe(false);
  });

  it.each(findCaptures(readText(`${APP_DIRECTORY}/SceneDelegate.swift`), /"(\w+)"/g))(
    'reports the appearance with the React Native constant %s',
    value => {
      expect(readText('node_modules/react-native/React/Base/RCTConstants.m')).toContain(
        `@"${value}"`,
      );
    },
  );

  it.each([
    'didFailNavigation',
    'didFailProvisionalNavigation',
    'webViewWebContentProcessDidTerminate',
  ])('patches the PDF library to reject on %s', delegateMethod => {
    expect(readText('patches/react-native-html-to-pdf+1.3.0.patch')).toMatch(
      new RegExp(`${delegateMethod}:[^}]+rejectWithError`),
    );
  });

  it('uses the scene lifecycle', () => {
    const { UISceneConfigurations } = parsePlist('Info.plist').UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });
});

describe('iOS privacy', () => {
  it('is entitled to time-sensitive notifications only', () => {
    expect(parsePlist('Doselight.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('declares that no data is collected', () => {
    expect(parsePlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  it('has usage descriptions only for what the app uses', () => {
    const keys = Object.keys(parsePlist('Info.plist'));

    expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual(USAGE_KEYS);
  });

  describe.each(LANGUAGES)('in the language %s', language => {
    it('is a known region', () => {
      expect(project.hasKnownRegion(language)).toBe(true);
    });

    it('translates every usage description', () => {
      const strings = readText(`${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`);

      expect(findCaptures(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual(USAGE_KEYS);
    });
  });
});
