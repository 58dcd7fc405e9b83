// No native build runs in CI, so these hold the promises that the project files make.
import { readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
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
