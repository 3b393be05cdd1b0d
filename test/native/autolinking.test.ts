import { REPOSITORY_ROOT, runPackageScript } from './native-project';

function resolveModules(platform) {
  const args = ['resolve', '--platform', platform, '--json'];
  const output = runPackageScript(
    'expo-modules-autolinking/bin/expo-modules-autolinking.js',
    args,
    REPOSITORY_ROOT,
  );
  return JSON.parse(output).modules;
}

test('iOS links the local module with its Spotlight subscriber', () => {
  const localModule = resolveModules('apple').find(({ packageName }) => packageName === 'device-integration');

  expect(localModule).toMatchObject({
    pods: [{ podName: 'DeviceIntegration' }],
    modules: [{ class: 'DeviceIntegrationModule' }],
    appDelegateSubscribers: ['SpotlightAppDelegateSubscriber'],
  });
});

describe('Android', () => {
  const packageNames = resolveModules('android').map(({ packageName }) => packageName);

  test('links the local module', () => {
    expect(packageNames).toContain('device-integration');
  });

  test.each(['expo-widgets', 'expo-share-intent'])('omits %s, which only iOS uses', (packageName) => {
    expect(packageNames).not.toContain(packageName);
  });
});
