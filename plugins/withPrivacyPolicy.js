const { mkdir, readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

const ACTIVITY = 'PrivacyPolicyActivity';
const RATIONALE = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
const RESOURCE_FOLDERS = { en: 'values', ru: 'values-b+ru' };

const sourceOf = ({ android }) => `package ${android.package}

import android.app.Activity
import android.os.Bundle
import android.widget.ScrollView
import android.widget.TextView

class ${ACTIVITY} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val margin = (18 * resources.displayMetrics.density).toInt()
    val policy = TextView(this)
    policy.setText(R.string.privacy_policy)
    policy.setTextAppearance(android.R.style.TextAppearance_Material_Subhead)
    policy.setPadding(margin, margin, margin, margin)
    val page = ScrollView(this)
    page.fitsSystemWindows = true
    page.addView(policy)
    setContentView(page)
  }
}
`;

/** The same paragraphs as the About screen shows. */
async function policyText(projectRoot, language) {
  const read = async (name) =>
    JSON.parse(await readFile(join(projectRoot, 'locales', language, `${name}.json`), 'utf8'));
  const [{ appName }, { about }, backup] = await Promise.all(['common', 'profile', 'backup'].map(read));
  return [`${appName}: ${about.privacy}`, backup.privacy, backup.privacyCopies, about.healthText].join(
    '\n\n',
  );
}

async function writeActivity(mod) {
  const { projectRoot, platformProjectRoot } = mod.modRequest;
  const main = join(platformProjectRoot, 'app/src/main');
  const folder = join(main, 'java', ...mod.android.package.split('.'));
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${ACTIVITY}.kt`), sourceOf(mod));
  for (const [language, values] of Object.entries(RESOURCE_FOLDERS)) {
    const string = [{ $: { name: 'privacy_policy' }, _: await policyText(projectRoot, language) }];
    const path = join(main, 'res', values, 'privacy_policy.xml');
    await XML.writeXMLAsync({ path, xml: { resources: { string } } });
  }
  return mod;
}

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
 * Gives Health Connect's privacy link an activity that shows the policy. It must not start the main activity,
 * which is `singleTask` and would close the permission screen above it.
 * List this plugin before react-native-health-connect: mods run last to first.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const withLinks = withAndroidManifest(config, (mod) => {
    moveLinksToActivity(mod.modResults);
    return mod;
  });
  return withDangerousMod(withLinks, ['android', writeActivity]);
};
