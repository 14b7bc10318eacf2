import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { OFFLINE } from '../scripts/run';

test('the generated tablet projects are private, named and ready for every orientation', () => {
  // In a copy, because prebuild rewrites package.json.
  const folder = mkdtempSync(path.join(tmpdir(), 'temari-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(name, path.join(folder, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'));
  execSync('npx expo prebuild --no-install', {
    cwd: folder,
    env: { ...process.env, ...OFFLINE, CI: '1' },
    stdio: 'pipe',
  });
  const read = (file) => readFileSync(path.join(folder, file), 'utf8');
  const permissions = (manifest, isRemoved) =>
    [...manifest.matchAll(/<uses-permission [^>]*android\.permission\.(\w+)[^>]*>/g)]
      .filter(([tag]) => tag.includes('"remove"') === isRemoved)
      .map(([, name]) => name)
      .sort();

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(permissions(manifest, false)).toEqual(['INTERNET', 'VIBRATE']);
  expect(permissions(manifest, true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(permissions(read('android/app/src/release/AndroidManifest.xml'), true)).toEqual(['INTERNET']);
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
  expect(read('android/app/src/main/res/values/strings.xml')).toContain('>Temari Planning<');
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/user_interface_style"[^>]*>light</);
  expect(read('android/app/src/main/res/values/colors.xml')).toContain('"splashscreen_background">#FAF6EE');

  const plist = read('ios/TemariPlanning/Info.plist');
  expect(plist).not.toContain('UsageDescription');
  expect(plist).toMatch(/CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>ja</);
  expect(plist).toContain('<key>UIApplicationSceneManifest</key>');
  expect(/Orientations~ipad<\/key>\s*<array>(.*?)<\/array>/s.exec(plist)[1].match(/<string>/g)).toHaveLength(
    4,
  );
  expect(read('ios/TemariPlanning.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  for (const image of [
    'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'SplashScreenLogo.imageset/image.png',
  ]) {
    expect(existsSync(path.join(folder, 'ios/TemariPlanning/Images.xcassets', image)), image).toBe(true);
  }
  rmSync(folder, { recursive: true });
});
