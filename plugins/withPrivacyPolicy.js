const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const ACTIVITY = 'PrivacyPolicyActivity';
const RATIONALE = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';

const sourceOf = ({ android, scheme }) => `package ${android.package}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${scheme}://privacy"), this, MainActivity::class.java))
    finish()
  }
}
`;

function moveLinksToActivity(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const main = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  const name = `.${ACTIVITY}`;

  // Up to Android 13 the link sends this action.
  main['intent-filter'] = main['intent-filter'].filter(
    ({ action = [] }) => !action.some(({ $ }) => $['android:name'] === RATIONALE),
  );
  application.activity = application.activity.filter(({ $ }) => $['android:name'] !== name);
  application.activity.push({
    $: {
      'android:name': name,
      'android:exported': 'true',
      'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
    },
    'intent-filter': [{ action: [{ $: { 'android:name': RATIONALE } }] }],
  });

  // From Android 14 it opens this alias.
  const alias = application['activity-alias'].find(
    ({ $ }) => $['android:name'] === 'ViewPermissionUsageActivity',
  );
  alias.$['android:targetActivity'] = name;
}

/**
 * Health Connect's privacy link sends an intent with no URL, which would open the Diary. This gives it to an
 * activity that opens app/privacy.tsx. List it before react-native-health-connect: mods run last to first.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const withLinks = withAndroidManifest(config, (mod) => {
    moveLinksToActivity(mod.modResults);
    return mod;
  });
  return withDangerousMod(withLinks, [
    'android',
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src/main/java');
      const folder = join(sources, ...mod.android.package.split('.'));
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${ACTIVITY}.kt`), sourceOf(mod));
      return mod;
    },
  ]);
};
