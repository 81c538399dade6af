import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { darkColors, lightColors } from '../../src/component/theme/colors';
import {
  APP_ID,
  elements,
  fontFiles,
  fromRoot,
  LINK_SCHEME,
  namedInAdapters,
  read,
} from './testing/projectFiles';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const SOURCES = `${MAIN}/java/${APP_ID.replace('.', '/')}`;
const gradle = read('android/app/build.gradle');
const values = (tag: string, attribute = 'android:name') =>
  elements(MANIFEST, tag).map((element) => element.getAttribute(attribute));

const resourceFiles = readdirSync(fromRoot(MAIN, 'res'), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.xml'))
  .map((file) => `${MAIN}/res/${file}`);
const resources = resourceFiles.flatMap((file) => {
  const [kind] = path.basename(path.dirname(file)).split('-');
  const named = elements(file, '*').filter((element) => element.hasAttribute('name'));
  return kind === 'values'
    ? named.map((element) => `@${element.tagName}/${element.getAttribute('name')}`)
    : `@${kind}/${path.basename(file, '.xml')}`;
});

test('the manifest asks for what the adapters use and nothing more', () => {
  const used = namedInAdapters(/PERMISSIONS\.ANDROID\.(\w+)/g);
  const asked = elements(MANIFEST, 'uses-permission')
    .filter((element) => element.getAttribute('tools:node') !== 'remove')
    .map((element) => element.getAttribute('android:name')!.replace('android.permission.', ''));
  expect(asked.sort()).toEqual([...used, 'INTERNET', 'POST_NOTIFICATIONS'].sort());
});

test('every resource that is referred to exists', () => {
  const referred = [MANIFEST, ...resourceFiles]
    .flatMap((file) => read(file).match(/@(color|drawable|mipmap|string|style)\/\w+/g) ?? [])
    // AppCompat brings these.
    .filter((reference) => !reference.startsWith('@drawable/abc_'));
  const [smallIcon] = namedInAdapters(/smallIcon: '(\w+)'/g);
  expect(resources).toEqual(expect.arrayContaining([...referred, `@drawable/${smallIcon}`]));
});

test('the classes that the manifest names exist and start the app', () => {
  expect(gradle).toContain(`namespace "${APP_ID}"`);
  expect(gradle).toContain(`applicationId "${APP_ID}"`);
  for (const name of [...values('application'), ...values('activity')]) {
    expect(read(SOURCES, `${name!.slice(1)}.kt`)).toContain(`class ${name!.slice(1)} `);
  }
  const activity = read(SOURCES, 'MainActivity.kt');
  expect(activity).toContain(`getMainComponentName(): String = "${componentName}"`);
  expect(activity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('background refresh has a fixed core, and finds the methods that it calls by name', () => {
  const library = 'node_modules/react-native-background-fetch/android';
  expect(read(library, 'build.gradle')).toContain("safeExtGet('backgroundFetchVersion', '4.1.+')");
  expect(read('android/build.gradle')).toMatch(/backgroundFetchVersion = "4\.1\.\d+"/);

  // Without either, a wake of the closed app crashes.
  const task = read(
    library,
    'src/main/java/com/transistorsoft/rnbackgroundfetch/HeadlessTask.java',
  );
  expect(task).toContain('getMethod("getReactHost")');
  expect(read(SOURCES, 'MainApplication.kt')).toContain('override val reactHost');
  expect(task).toContain('getMethod("getBridgelessEnabled")');
  const defaults =
    'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/defaults';
  expect(read(defaults, 'DefaultNewArchitectureEntryPoint.kt')).toMatch(
    /@JvmStatic\s+public val bridgelessEnabled/,
  );
});

test('the store shows the version that the app compares with the oldest supported', () => {
  expect(gradle).toContain(`versionName "${version}"`);
});

test('links open the running app', () => {
  expect(values('data', 'android:scheme')).toContain(LINK_SCHEME);
  expect(values('category')).toContain('android.intent.category.BROWSABLE');
  expect(values('activity', 'android:launchMode')).toEqual(['singleTask']);
});

test("shared links to the server's host open the app", () => {
  const verified = elements(MANIFEST, 'intent-filter').find(
    (filter) => filter.getAttribute('android:autoVerify') === 'true',
  )!;
  const claims = Array.from(verified.getElementsByTagName('*'), (tag) => tag.attributes[0]!.value);
  expect(claims).toEqual([
    'android.intent.action.VIEW',
    'android.intent.category.DEFAULT',
    'android.intent.category.BROWSABLE',
    'https',
    '${linkHost}',
    '/app/line/',
    '/app/event/',
  ]);
  expect(gradle).toContain('"linkHost", new URI(setting("SERVER_URL")).host');
});

test('the fonts are among the assets', () => {
  const assets = /assets\.srcDir\("(.+)"\)/.exec(gradle)![1]!;
  const packaged = fontFiles.filter((font) =>
    existsSync(fromRoot('android/app', assets, 'fonts', font)),
  );
  expect(packaged).toHaveLength(3);
});

test('keys come from settings, and a release has neither the debug key nor plain HTTP', () => {
  expect(values('meta-data')).toEqual(['com.google.android.geo.API_KEY']);
  expect(values('meta-data', 'android:value')).toEqual(['${googleMapsApiKey}']);
  expect(gradle).toContain('"googleMapsApiKey", setting("GOOGLE_MAPS_API_KEY")');
  expect(gradle.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  expect(values('application', 'android:usesCleartextTraffic')).toEqual([
    '${usesCleartextTraffic}',
  ]);
});

test("the window has the theme's colours", () => {
  const colors = (folder: string) =>
    elements(`${MAIN}/res/${folder}/colors.xml`, 'color').map((color) => color.textContent);
  expect(colors('values')).toEqual([lightColors.sign, lightColors.bg, lightColors.accent]);
  expect(colors('values-night')).toEqual([darkColors.bg, darkColors.accent]);
});
