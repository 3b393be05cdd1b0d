import plist from '@expo/plist';
import xcode from 'xcode';

import { getProjectPath, readProjectFile, TEST_APPLE_TEAM_ID } from './native-project';

const APP_GROUP = 'group.app.cityaddressreport';

function readPlist(relativePath) {
  return plist.parse(readProjectFile(`ios/${relativePath}`));
}

/** Some project.pbxproj values keep their quotes. */
function removeQuotes(value) {
  return value.replaceAll('"', '');
}

describe('Xcode project', () => {
  const { objects } = xcode
    .project(getProjectPath('ios/CityAddressReport.xcodeproj/project.pbxproj'))
    .parseSync().hash.project;
  const targets = Object.values(objects.PBXNativeTarget).filter((target) => target.isa);
  const findTarget = (name) => targets.find((target) => removeQuotes(target.name) === name);

  test('has the app, the share extension and the widget as its targets', () => {
    const names = targets.map((target) => removeQuotes(target.name));

    expect(names.sort()).toEqual(['AddressReport', 'CityAddressReport', 'ExpoWidgetsTarget']);
  });

  test.each([
    ['CityAddressReport', 'app.cityaddressreport'],
    ['AddressReport', 'app.cityaddressreport.share'],
    ['ExpoWidgetsTarget', 'app.cityaddressreport.widget'],
  ])('signs %s as %s with the team in APPLE_TEAM_ID', (name, bundleId) => {
    const { buildConfigurations } = objects.XCConfigurationList[findTarget(name).buildConfigurationList];
    const signingSettings = buildConfigurations.map(({ value }) => {
      const { PRODUCT_BUNDLE_IDENTIFIER, DEVELOPMENT_TEAM } =
        objects.XCBuildConfiguration[value].buildSettings;
      return [removeQuotes(PRODUCT_BUNDLE_IDENTIFIER), DEVELOPMENT_TEAM];
    });

    expect(signingSettings).toEqual([
      [bundleId, TEST_APPLE_TEAM_ID],
      [bundleId, TEST_APPLE_TEAM_ID],
    ]);
  });

  test('embeds both extensions in the app', () => {
    const embeddedProducts = findTarget('CityAddressReport')
      .buildPhases.flatMap(({ value }) => objects.PBXCopyFilesBuildPhase[value]?.files ?? [])
      .map(({ value }) => removeQuotes(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path));

    expect(embeddedProducts.sort()).toEqual(['AddressReport.appex', 'ExpoWidgetsTarget.appex']);
  });

  test('compiles app-intents in the app target', () => {
    const groupPaths = findTarget('CityAddressReport').fileSystemSynchronizedGroups.map(
      ({ value }) => objects.PBXFileSystemSynchronizedRootGroup[value].path,
    );

    expect(groupPaths).toEqual(['../app-intents']);
  });

  test('installs the MapLibre SDK with the pods', () => {
    expect(readProjectFile('ios/Podfile')).toContain('$MLRN.post_install(installer)');
  });
});

test.each([
  'CityAddressReport/CityAddressReport.entitlements',
  'AddressReport/ShareExtension.entitlements',
  'ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements',
])('%s holds the one app group and no push entitlement', (relativePath) => {
  expect(readPlist(relativePath)).toEqual({ 'com.apple.security.application-groups': [APP_GROUP] });
});

describe('Info.plist', () => {
  const infoPlist = readPlist('CityAddressReport/Info.plist');

  test('registers the URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('cityaddress');
  });

  test('allows background processing and no remote notifications', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'processing']);
  });

  test('permits the background task identifier', () => {
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('declares no Live Activities', () => {
    expect(Object.keys(infoPlist).filter((key) => key.includes('LiveActivities'))).toEqual([]);
  });

  test('asks for no permission except the local network, which release builds strip', () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(permissionKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

test('the privacy manifest declares no tracking, no collection and the reasons for user defaults', () => {
  expect(readPlist('CityAddressReport/PrivacyInfo.xcprivacy')).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
      },
    ],
  });
});

test('the share extension accepts text, one URL or one web page', () => {
  const { NSExtensionAttributes } = readPlist('AddressReport/ShareExtension-Info.plist').NSExtension;

  expect(NSExtensionAttributes.NSExtensionActivationRule).toEqual({
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    NSExtensionActivationSupportsWebPageWithMaxCount: 1,
  });
});
