const { withDangerousMod } = require('expo/config-plugins');
const { spawnSync } = require('node:child_process');

function checkStoreBuild(modConfig) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the sync server's https:// address, not "${apiUrl}".`,
    );
  }
  const options = { cwd: modConfig.modRequest.projectRoot, stdio: 'inherit', shell: true };
  if (spawnSync('npm run -s foods:verify', options).status !== 0) {
    throw new Error('A store build needs the full catalog. Run foods:download and foods:build.');
  }
  return modConfig;
}

/** Fails `expo prebuild`, and so every native build, without the full catalog or an HTTPS server. */
module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['ios', checkStoreBuild]), [
    'android',
    checkStoreBuild,
  ]);
