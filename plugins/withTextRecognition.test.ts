import withTextRecognition from './withTextRecognition';

async function applyMod(platform, modName, modResults) {
  const config = withTextRecognition({ name: 'Test', slug: 'test' });
  const result = await config.mods[platform][modName]({ ...config, modResults, modRequest: {} });
  return result.modResults;
}

function buildManifest() {
  const application = {
    $: { 'android:name': '.MainApplication' },
    service: [{ $: { 'android:name': '.OtherService' } }],
  };
  return { manifest: { $: {}, application: [application] } };
}

function describeComponents(components) {
  return components.map(({ $ }) => [$['android:name'].split('.').at(-1), $['tools:node']]);
}

test('disables ML Kit at the top of the Podfile', async () => {
  const podfile = await applyMod('ios', 'podfile', { contents: 'platform :ios\n' });

  expect(podfile.contents).toBe("ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1'\nplatform :ios\n");
});

test('removes the metrics components and keeps the others', async () => {
  const { manifest } = await applyMod('android', 'manifest', buildManifest());

  const [{ service, receiver }] = manifest.application;
  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
  expect(describeComponents(service)).toEqual([
    ['OtherService', undefined],
    ['TransportBackendDiscovery', 'remove'],
    ['JobInfoSchedulerService', 'remove'],
  ]);
  expect(describeComponents(receiver)).toEqual([
    ['AlarmManagerSchedulerBroadcastReceiver', 'remove'],
  ]);
});

test.each([
  ['ios', 'podfile', { contents: 'platform :ios\n' }],
  ['android', 'manifest', buildManifest()],
])('a second run leaves the %s %s unchanged', async (platform, modName, input) => {
  const firstResult = await applyMod(platform, modName, input);

  const secondResult = await applyMod(platform, modName, structuredClone(firstResult));

  expect(secondResult).toEqual(firstResult);
});
