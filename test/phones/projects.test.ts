import {readdirSync, readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {fonts} from '../../app/src/theme/fonts';

// Nothing compiles the native projects here, so these hold them to the JavaScript side.

const app = new URL('../../app/', import.meta.url);
const read = file => readFileSync(new URL(file, app), 'utf8');
const infoPlist = read('ios/Stockslip/Info.plist');

test('both projects start the component that index.js registers', () => {
  const {name} = JSON.parse(read('app.json'));
  expect(
    read('android/app/src/main/java/com/stockslip/app/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${name}"`);
  expect(read('ios/Stockslip/AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName = "${name}"`,
  );
});

test('iOS leaves its window to the scene delegate that Expo has', () => {
  const [, delegate] = /UISceneDelegateClassName<\/key>\s*<string>(\w+)/.exec(
    infoPlist,
  );
  expect(
    read('../node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${delegate})`);
  const appDelegate = read('ios/Stockslip/AppDelegate.swift');
  expect(appDelegate).toContain(
    'ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
  expect(appDelegate).not.toContain('UIWindow(');
});

test.each(Object.values(fonts))('%s is shipped, and declared to iOS', font => {
  expect(readdirSync(new URL('assets/fonts', app))).toContain(`${font}.ttf`);
  expect(infoPlist).toContain(`<string>fonts/${font}.ttf</string>`);
});

test('iOS has the app’s version, which Android reads for itself', () => {
  const versions = read('ios/Stockslip.xcodeproj/project.pbxproj').match(
    /(?<=MARKETING_VERSION = ).*(?=;)/g,
  );
  expect([...new Set(versions)]).toEqual([
    JSON.parse(read('package.json')).version,
  ]);
});

test.each(['es', 'zh-Hans'])(
  'iOS explains each permission in %s too',
  language => {
    const explained = text => text.match(/NS\w+UsageDescription/g);
    expect(
      explained(read(`ios/Stockslip/${language}.lproj/InfoPlist.strings`)),
    ).toEqual(explained(infoPlist));
  },
);
