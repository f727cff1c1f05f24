import {
  AndroidConfig,
  withAndroidManifest,
  withPodfile,
  type ConfigPlugin,
} from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** The podspec of expo-mlkit-ocr reads this variable and links Apple Vision instead of ML Kit. */
const DISABLE_ML_KIT_LINE = "ENV['EXPO_MLKIT_OCR_DISABLE_MLKIT'] = '1'";

// ML Kit on Android has no opt-out for usage metrics. These components upload them.
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_SERVICES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TRANSPORT_RECEIVERS = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

interface ManifestComponent {
  $: { 'android:name': string };
}

/** Returns `components` with one manifest-merger removal rule for each of `names`. */
function addRemovalRules(
  names: string[],
  components: ManifestComponent[] = [],
): ManifestComponent[] {
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

function removeMetricsTransport(manifest: AndroidManifest): AndroidManifest {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  application.service = addRemovalRules(TRANSPORT_SERVICES, application.service);
  application.receiver = addRemovalRules(TRANSPORT_RECEIVERS, application.receiver);
  return AndroidConfig.Manifest.ensureToolsAvailable(manifest);
}

function disableMlKit(podfile: string): string {
  return podfile.includes(DISABLE_ML_KIT_LINE) ? podfile : `${DISABLE_ML_KIT_LINE}\n${podfile}`;
}

/** Replaces the plugin of expo-mlkit-ocr, which corrupts the Podfile on a second prebuild. */
const withTextRecognition: ConfigPlugin = (config) => {
  const configWithPodfile = withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = disableMlKit(modConfig.modResults.contents);
    return modConfig;
  });
  return withAndroidManifest(configWithPodfile, (modConfig) => {
    modConfig.modResults = removeMetricsTransport(modConfig.modResults);
    return modConfig;
  });
};

export default withTextRecognition;
