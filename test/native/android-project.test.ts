import { XML } from 'expo/config-plugins';

import { readProjectFile } from './native-project';

function readXml(relativePath) {
  return XML.parseXMLAsync(readProjectFile(relativePath));
}

function listAttribute(elements, name) {
  return (elements ?? []).map((element) => element.$[`android:${name}`]);
}

function findByName(elements, name) {
  return elements.find((element) => element.$['android:name'] === name);
}

let manifest;
let application;
let mainActivity;

beforeAll(async () => {
  ({ manifest } = await readXml('android/app/src/main/AndroidManifest.xml'));
  [application] = manifest.application;
  mainActivity = findByName(application.activity, '.MainActivity');
});

describe('privacy', () => {
  test.each([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('%s is removed from the merged manifest', (permission) => {
    expect(findByName(manifest['uses-permission'], permission).$['tools:node']).toBe('remove');
  });

  test("the app's own manifest requests only the network and vibration", () => {
    const requested = manifest['uses-permission'].filter((element) => element.$['tools:node'] !== 'remove');

    expect(listAttribute(requested, 'name')).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('backup is off and the extraction rules apply', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', async (section) => {
    const rules = await readXml('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(rules['data-extraction-rules'][section][0].exclude.map((element) => element.$)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
    );
  });

  test('Firebase Messaging does not initialize itself', () => {
    const metaData = findByName(application['meta-data'], 'firebase_messaging_auto_init_enabled');

    expect(metaData.$['android:value']).toBe('false');
  });
});

describe('integrations', () => {
  test.each(['cityaddress', 'geo'])('the main activity opens %s links', (scheme) => {
    const filter = mainActivity['intent-filter'].find(({ data }) =>
      listAttribute(data, 'scheme').includes(scheme),
    );

    expect(listAttribute(filter.action, 'name')).toEqual(['android.intent.action.VIEW']);
    expect(listAttribute(filter.category, 'name')).toContain('android.intent.category.DEFAULT');
  });

  test('the main activity references shortcuts.xml', () => {
    const metaData = findByName(mainActivity['meta-data'], 'android.app.shortcuts');

    expect(metaData.$['android:resource']).toBe('@xml/shortcuts');
  });

  test('the App Action sends the spoken name to the lookup link', async () => {
    const { shortcuts } = await readXml('android/app/src/main/res/xml/shortcuts.xml');
    const [intent] = findByName(shortcuts.capability, 'actions.intent.GET_THING').intent;

    expect(listAttribute(intent['url-template'], 'value')).toEqual(['cityaddress://lookup{?q}']);
    expect(findByName(intent.parameter, 'thing.name').$['android:key']).toBe('q');
  });

  test('the widget receiver handles widget updates', () => {
    const [filter] = findByName(application.receiver, '.widget.StarredPlaces')['intent-filter'];

    expect(listAttribute(filter.action, 'name')).toContain('android.appwidget.action.APPWIDGET_UPDATE');
  });

  test('notifications have their own icon', () => {
    const metaData = findByName(
      application['meta-data'],
      'expo.modules.notifications.default_notification_icon',
    );

    expect(metaData.$['android:resource']).toBe('@drawable/notification_icon');
  });

  test('the forwarding activity receives shared and selected plain text', async () => {
    const moduleXml = await readXml('modules/device-integration/android/src/main/AndroidManifest.xml');
    const activity = findByName(moduleXml.manifest.application[0].activity, '.ShareForwardingActivity');
    const [filter] = activity['intent-filter'];

    expect(activity.$['android:exported']).toBe('true');
    expect(listAttribute(filter.data, 'mimeType')).toEqual(['text/plain']);
    expect(listAttribute(filter.action, 'name')).toEqual([
      'android.intent.action.SEND',
      'android.intent.action.PROCESS_TEXT',
    ]);
  });

  test('the main activity is not a second share target', () => {
    const actions = mainActivity['intent-filter'].flatMap((filter) => listAttribute(filter.action, 'name'));

    expect(actions).not.toContain('android.intent.action.SEND');
  });
});
