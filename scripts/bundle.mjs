// Makes each phone's release bundle and compiles it to Hermes bytecode. Needs no SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const run = (command, args) => execFileSync(command, args, { stdio: 'inherit' });

for (const platform of ['android', 'ios']) {
  const folder = `build/${platform}`;
  const source = `${folder}/index.bundle`;
  const bytecode = `${folder}/index.hbc`;
  mkdirSync(folder, { recursive: true });
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${source}`,
    `--assets-dest=${folder}`,
  ]);
  // The flags of a native release build, which moves debug data out into a source map.
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  run(`node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`, [
    ...flags,
    '-out',
    bytecode,
    source,
  ]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(2)} MB`);
}
