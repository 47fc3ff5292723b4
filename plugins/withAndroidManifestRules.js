const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cpSync } = require('node:fs');
const path = require('node:path');

/** Backs up the user database, which expo-secure-store's own rules leave out, and not the token. */
function withBackupRules(config) {
  const configWithFiles = withDangerousMod(config, [
    'android',
    (modConfig) => {
      const xmlDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      cpSync(path.join(__dirname, 'androidBackup'), xmlDirectory, { recursive: true });
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithFiles, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** The CAMERA permission otherwise hides the app from devices without a camera in Google Play. */
function withOptionalCamera(config) {
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus'].map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return modConfig;
  });
}

module.exports = (config) => withOptionalCamera(withBackupRules(config));
