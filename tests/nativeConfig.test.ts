import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTranslator } from '@/locales';

let project;
const read = (path) => readFileSync(join(project, path), 'utf8');
const run = (...args) =>
  execFileSync(process.execPath, args, { cwd: project, encoding: 'utf8', stdio: 'pipe' });

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'native-config-'));
  for (const part of ['app.json', 'package.json', 'assets', 'locales', 'plugins', 'modules']) {
    cpSync(part, join(project, part), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  run(resolve('scripts/expo.mjs'), 'prebuild', '--no-install');
}, 120_000);
afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  const manifest = (variant = 'main') => read(`android/app/src/${variant}/AndroidManifest.xml`);
  function permissions(variant, { removed }) {
    return [...manifest(variant).matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g)]
      .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
      .map(([, name]) => name.replace('android.permission.', ''));
  }

  test('asks for reminders, exact alarms and three kinds of health data, and nothing else', () => {
    expect(permissions('main', { removed: false }).sort()).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_BLOOD_GLUCOSE',
      'health.WRITE_BLOOD_GLUCOSE',
      'health.WRITE_NUTRITION',
    ]);
  });

  test('removes what libraries would add, and the network from a release', () => {
    expect(permissions('main', { removed: true })).toEqual(
      expect.arrayContaining([
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
    expect(permissions('release', { removed: true })).toEqual(['INTERNET']);
  });

  test('has no cloud backup and no orientation lock', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:screenOrientation="unspecified"');
  });

  test('meets the needs of Health Connect', () => {
    expect(manifest()).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
    expect(manifest()).toContain('android.intent.action.VIEW_PERMISSION_USAGE');
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  test('gives both of Health Connect’s privacy links to an activity of their own', () => {
    const parts = manifest().split(/(?=<activity[ -])/);
    const having = (action) => parts.filter((part) => part.includes(action));
    const [rationale, usage] = [having('SHOW_PERMISSIONS_RATIONALE'), having('VIEW_PERMISSION_USAGE"')];
    expect(rationale).toEqual([expect.stringContaining('android:name=".PrivacyPolicyActivity"')]);
    expect(usage).toEqual([expect.stringContaining('android:targetActivity=".PrivacyPolicyActivity"')]);
    // An alias must come after its target.
    expect(parts.indexOf(usage[0])).toBeGreaterThan(parts.indexOf(rationale[0]));
  });

  test('that activity shows the policy itself, so the permission screen stays open beneath it', () => {
    const source = read('android/app/src/main/java/app/glucosediary/PrivacyPolicyActivity.kt');
    expect(source).toContain('R.string.privacy_policy');
    expect(source).not.toContain('startActivity');
  });

  test.each([
    ['en', 'values'],
    ['ru', 'values-b+ru'],
  ])('has the whole policy in %s', (language, folder) => {
    const { t } = createTranslator(language);
    const xml = read(`android/app/src/main/res/${folder}/privacy_policy.xml`);
    const [, policy] = /<string name="privacy_policy">(.*)<\/string>/.exec(xml);
    expect(policy.replaceAll("\\'", "'").split('\\n\\n')).toEqual([
      expect.stringContaining(t('profile.about.privacy')),
      t('backup.privacy'),
      t('backup.privacyCopies'),
      t('profile.about.healthText'),
    ]);
  });

  test.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('has %s', (picture) => {
    expect(existsSync(join(project, 'android/app/src/main/res', picture))).toBe(true);
  });
});

describe('iOS', () => {
  const appFile = (name) => read(`ios/GlucoseDiary/${name}`);
  const keysOf = (name) => [...appFile(name).matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
  const HEALTH_TEXTS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];

  test('is entitled to HealthKit and time-sensitive reminders alone: no push, no iCloud, no background work', () => {
    expect(keysOf('GlucoseDiary.entitlements').sort()).toEqual([
      'com.apple.developer.healthkit',
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
    expect(keysOf('Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('asks only for health data, and for the local network of a development build', () => {
    expect(keysOf('Info.plist').filter((key) => key.endsWith('UsageDescription'))).toEqual([
      ...HEALTH_TEXTS,
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test.each(HEALTH_TEXTS)('%s speaks of glucose in both languages', (key) => {
    expect(appFile('Info.plist')).toMatch(new RegExp(`${key}</key>\\s*<string>.*glucose`));
    expect(appFile('Supporting/ru.lproj/InfoPlist.strings')).toMatch(new RegExp(`${key} = .*глюкоз`));
  });

  test('uses scenes and turns with the phone', () => {
    expect(keysOf('Info.plist')).toContain('UIApplicationSceneManifest');
    expect(appFile('Info.plist')).toMatch(
      /<key>UISupportedInterfaceOrientations<\/key>\s*<array>(\s*<string>\w+<\/string>){4}/,
    );
  });

  test('links the module that keeps the diary out of iCloud', () => {
    const linked = run('node_modules/expo/bin/autolinking', 'resolve', '--platform', 'apple', '--json');
    expect(linked).toContain('"class":"BackupExclusionModule"');
  });
});
