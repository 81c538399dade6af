import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import { expect, test } from 'vitest';
import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import {
  APP_ID,
  elements,
  fontFiles,
  fromRoot,
  LINK_SCHEME,
  namedInAdapters,
  read,
} from './testing/projectFiles';

interface ProjectObject {
  isa: string;
  path: string;
  sourceTree: string;
  files: string[];
  fileRef: string;
  baseConfigurationReference: string;
  buildSettings: Record<string, string>;
}

const APP = 'ios/NycLineTracker';
const readPlist = <Shape>(name: string) => plist.parse(read(APP, name)) as Shape;
const info = readPlist<Record<string, unknown>>('Info.plist');
const projectText = read(`${APP}.xcodeproj/project.pbxproj`);
const objects = parseProject(projectText).objects as unknown as Record<string, ProjectObject>;
const all = (isa: string) => Object.values(objects).filter((object) => object.isa === isa);
const builtIn = (phase: string) =>
  all(phase)[0]!.files.map((id) => path.basename(objects[objects[id]!.fileRef]!.path));

/** The text of the first method of a class that mentions `word`. */
const swiftMethod = (className: string, word: string) =>
  read(APP, `${className}.swift`)
    .split(/^ {2}\}$/m)
    .find((method) => method.includes(word));

test('every object and file that the Xcode project refers to exists', () => {
  expect(projectText.match(/\b[0-9A-F]{24}\b/g)!.filter((id) => !objects[id])).toEqual([]);
  const missing = all('PBXFileReference')
    .filter((file) => file.sourceTree === '<group>' && !file.path.includes('Pods-'))
    .filter((file) => !existsSync(fromRoot('ios', file.path)));
  expect(missing).toEqual([]);
});

test('debug and release both have the id, version, entitlements and settings', () => {
  const configurations = all('XCBuildConfiguration');
  const app = {
    PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
    MARKETING_VERSION: version,
    INFOPLIST_FILE: 'NycLineTracker/Info.plist',
    CODE_SIGN_ENTITLEMENTS: 'NycLineTracker/NycLineTracker.entitlements',
  };
  const ofTarget = configurations
    .map((each) => each.buildSettings)
    .filter((each) => each.PRODUCT_NAME);
  expect(ofTarget).toMatchObject([app, app]);
  const bases = configurations.map((each) => objects[each.baseConfigurationReference]!.path);
  expect(bases.filter((base) => base === 'Settings.xcconfig')).toHaveLength(2);
  expect(read('ios/Settings.xcconfig')).toMatch(/^LINK_HOST = \w+/m);
  expect(readPlist('NycLineTracker.entitlements')).toEqual({
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:$(LINK_HOST)'],
  });
});

test('fonts are declared and copied, with the launch screen and privacy manifest', () => {
  // The icon font's pod copies that one.
  expect(new Set(info.UIAppFonts as string[])).toEqual(new Set([...fontFiles, 'Ionicons.ttf']));
  const others = [
    'Images.xcassets',
    `${info.UILaunchStoryboardName}.storyboard`,
    'PrivacyInfo.xcprivacy',
  ];
  expect(builtIn('PBXResourcesBuildPhase').sort()).toEqual([...fontFiles, ...others].sort());
});

test('each permission in the Podfile has its purpose text', () => {
  const handlers = /setup_permissions\(\[(.+)\]\)/.exec(read('ios/Podfile'))![1]!.match(/\w+/g)!;
  expect(handlers).toEqual(['LocationAccuracy', 'LocationWhenInUse', 'Notifications']);
  const keys = handlers.flatMap((name) => {
    const source = read(
      `node_modules/react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`,
    );
    return source.match(/NS\w+UsageDescription\w*/g) ?? [];
  });
  const [purpose] = namedInAdapters(/PRECISE_PURPOSE = '(\w+)'/g);
  const sentence = expect.stringMatching(/^.{40,}\.$/);
  expect(Object.fromEntries(keys.map((key) => [key, info[key]]))).toEqual({
    NSLocationWhenInUseUsageDescription: sentence,
    NSLocationTemporaryUsageDescriptionDictionary: { [purpose!]: sentence },
  });
});

test('every pod target is raised to the oldest iOS that Xcode 27 builds for', () => {
  expect(read('ios/Podfile')).toMatch(
    /react_native_post_install[^]+pods_project\.targets[^]+_TARGET'\] = min_ios_version_supported/,
  );
});

test('JavaScript starts without a scene, and the scene shows the component in its window', () => {
  expect(builtIn('PBXSourcesBuildPhase')).toEqual(['AppDelegate.swift', 'SceneDelegate.swift']);
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    },
  });
  expect(swiftMethod('AppDelegate', 'didFinishLaunching')).toContain('.initializeReactHost(');
  const connect = swiftMethod('SceneDelegate', 'willConnectTo');
  expect(connect).toContain('UIWindow(windowScene:');
  expect(connect).toContain(`withModuleName: "${componentName}"`);
  expect(swiftMethod('SceneDelegate', 'sceneDidBecomeActive')).toContain(
    'RCTUserInterfaceStyleDidChange',
  );
});

test('the app may refresh in the background, and may do nothing else there', () => {
  expect(info.UIBackgroundModes).toEqual(['fetch']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
  // This version registers the task as the app launches. Older ones need a call from AppDelegate.
  expect(read('node_modules/react-native-background-fetch/RNBackgroundFetch.podspec')).toMatch(
    /'TSBackgroundFetch', '~> 4\.1\./,
  );
});

test('links reach Google sign-in and the app, whether it runs or not', () => {
  const connect = swiftMethod('SceneDelegate', 'willConnectTo');
  expect(connect).toMatch(/\.urlContexts.+\.userActivities/);
  expect(connect).toMatch(/GIDSignIn[^]+\["launchUrl"\][^]+initialProperties: properties/);
  expect(read('App.tsx')).toContain('launchUrl');
  expect(swiftMethod('SceneDelegate', 'openURLContexts')).toContain('openLink(');
  expect(swiftMethod('SceneDelegate', 'continue userActivity')).toContain('openLink(');
  expect(swiftMethod('SceneDelegate', 'func openLink')).toMatch(/GIDSignIn[^]+RCTLinkingManager/);
});

test('screens style the status bar, as iOS 27 requires', () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  // With that setting, React Native's own component raises an error.
  const sources = readdirSync(fromRoot('src'), { recursive: true, encoding: 'utf8' });
  expect(
    sources.filter((file) => file.endsWith('.tsx') && read('src', file).includes('<StatusBar')),
  ).toEqual([]);
});

test('the app has its URL schemes and keeps transport security', () => {
  expect(info).toMatchObject({
    CFBundleURLTypes: [
      { CFBundleURLSchemes: [LINK_SCHEME] },
      { CFBundleURLSchemes: ['$(GOOGLE_URL_SCHEME)'] },
    ],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
});

test('the privacy manifest lists the data kept with an account, and no tracking', () => {
  const kinds = [
    'PreciseLocation',
    'CoarseLocation',
    'EmailAddress',
    'Name',
    'OtherUserContent',
    'UserID',
    'ProductInteraction',
  ];
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: kinds.map((kind) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
    })),
  });
});

test('the launch screen has its picture, and the icon is 1024 square and opaque', () => {
  const image = (set: string) => {
    const { images } = JSON.parse(read(APP, 'Images.xcassets', set, 'Contents.json'));
    return readFileSync(fromRoot(APP, 'Images.xcassets', set, images[0].filename));
  };
  const [view] = elements(`${APP}/LaunchScreen.storyboard`, 'imageView');
  expect(String(image(`${view!.getAttribute('image')}.imageset`))).toContain('<svg');
  const png = image('AppIcon.appiconset');
  const RGB = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB]);
});
