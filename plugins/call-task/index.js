const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const PACKAGE_NAME = 'com.deskline.calltask';
const SOURCE_FILE_NAME = 'CallTask.kt';

function withSourceFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...PACKAGE_NAME.split('.'),
      );
      await fs.cp(
        path.join(__dirname, SOURCE_FILE_NAME),
        path.join(outputDirectory, SOURCE_FILE_NAME),
      );
      return modConfig;
    },
  ]);
}

function withService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const serviceName = `${PACKAGE_NAME}.CallTaskService`;
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== serviceName),
      { $: { 'android:name': serviceName, 'android:exported': 'false' } },
    ];
    return modConfig;
  });
}

/** Configures expo-callkit-telecom, with a headless task that runs during every Android call. */
module.exports = function withCallTask(config, callKitOptions) {
  return withPlugins(config, [
    [
      'expo-callkit-telecom',
      { ...callKitOptions, androidEventReceiver: `${PACKAGE_NAME}.CallEventReceiver` },
    ],
    [AndroidConfig.Permissions.withPermissions, ['android.permission.WAKE_LOCK']],
    withSourceFile,
    withService,
  ]);
};
