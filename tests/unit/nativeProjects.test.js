// No native build runs in CI, so these hold the promises that the project files make.
import { readdirSync, readFileSync } from 'node:fs';
import { dependencies, version } from '../../package.json';
import { name as appName } from '../../app.json';
import { FONTS } from '../../src/constants/fonts';

const read = path => readFileSync(path, 'utf8');
const permissions = manifest => [
  ...manifest.matchAll(/<uses-permission[^>]*?name="([^"]+)"[^>]*>/g),
];

test('an Android release asks for no permission, nor lets a library ask', () => {
  const ours = permissions(read('android/app/src/main/AndroidManifest.xml'));
  const removed = ours
    .filter(([tag]) => tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  const asked = Object.keys(dependencies)
    .filter(name => readdirSync(`node_modules/${name}`).includes('android'))
    .flatMap(name =>
      readdirSync(`node_modules/${name}/android`, { recursive: true })
        .filter(path => /AndroidManifest.*\.xml$/.test(path))
        .flatMap(path => permissions(read(`node_modules/${name}/android/${path}`))),
    );
  expect([...new Set([...ours, ...asked].map(([, name]) => name))]).toEqual(removed);
});

test('an Android release is never signed with the debug key', () => {
  const [, release] = read('android/app/build.gradle').match(
    /buildTypes \{[\s\S]*?release \{([^}]*)\}/,
  );
  expect(release.match(/signingConfig .*/g)).toEqual([
    'signingConfig signingConfigs.findByName("release")',
  ]);
});

test('iOS asks for no permission, and bundles every font', () => {
  const plist = read('ios/LatheCalc/Info.plist');
  expect(plist).not.toMatch(/UsageDescription/);
  for (const file of Object.values(FONTS).map(font => `${font}.ttf`)) {
    expect(readdirSync('assets/fonts')).toContain(file);
    expect(plist).toContain(file);
    expect(read('ios/LatheCalc.xcodeproj/project.pbxproj')).toContain(`${file} in Resources`);
  }
});

test('iOS starts React Native from a scene delegate that the project compiles', () => {
  const [, name] = read('ios/LatheCalc/Info.plist').match(
    /UIApplicationSceneManifest[^]*\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );
  expect(read(`ios/LatheCalc/${name}.swift`)).toMatch(
    new RegExp(`class ${name}:[^]*UIWindow\\(windowScene:[^]*withModuleName: "${appName}"`),
  );
  expect(
    read('ios/LatheCalc.xcodeproj/project.pbxproj').match(
      new RegExp(`${name}.swift in Sources`, 'g'),
    ),
  ).toHaveLength(2);
  expect(read('ios/LatheCalc/AppDelegate.swift')).not.toMatch(/startReactNative|UIWindow\(/);
});

test('every pod target, resource bundles too, is raised to the lowest iOS after React Native’s own step', () => {
  expect(read('ios/Podfile')).toMatch(
    /react_native_post_install[^]*flat_map\(&:targets\)[^]*TARGET'\] = min_ios_version_supported/,
  );
});

test('Android neither backs up the database nor transfers it', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const [, file] = manifest.match(/allowBackup="false"\s+android:dataExtractionRules="@(.*)"/);
  const rules = read(`android/app/src/main/res/${file}.xml`);
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules.match(new RegExp(`<${way}>[^]*</${way}>`))[0]).toContain(
      '<exclude domain="database"',
    );
  }
});

test('both projects carry the package’s version', () => {
  expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(
    read('ios/LatheCalc.xcodeproj/project.pbxproj').match(/(?<=MARKETING_VERSION = )[\d.]+/g),
  ).toEqual([version, version]);
});
