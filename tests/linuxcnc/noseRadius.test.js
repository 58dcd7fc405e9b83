// LinuxCNC's interpreter compensates the part's own points for the nose, and must trace our path.
// scripts/fetch-rs274.sh gets it.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import fc from 'fast-check';
import { calculate } from '../support/calculate';
import { asPieces, distanceTo, profiles } from '../support/profiles';
import { pointsAlong, readProgram } from '../support/readProgram';

const HOME = resolve('build/linuxcnc');
const env = {
  ...process.env,
  LD_LIBRARY_PATH: ['usr/lib', 'usr/lib/x86_64-linux-gnu', 'lib/x86_64-linux-gnu']
    .map(path => `${HOME}/${path}`)
    .join(':'),
  PYTHONPATH: `${HOME}/usr/lib/python3/dist-packages`,
};
const folder = mkdtempSync(`${tmpdir()}/rs274-`);
afterAll(() => rmSync(folder, { recursive: true }));

/** The part's own points, in mm, with a way on and off in the air. Its tip numbers are the reverse of Fanuc's. */
function partProgram({ pieces, bore, nose }) {
  const at = ({ r, z }) => `X${Math.abs(2 * r).toFixed(6)} Z${z.toFixed(6)}`;
  const move = ({ to, radius, concave }) =>
    radius ? `G${concave === bore ? 3 : 2} ${at(to)} R${radius}` : `G1 ${at(to)}`;
  const { from } = pieces[0];
  return [
    'G21 G18 G7 G90 F100',
    `G0 ${at({ r: from.r - 4, z: 10 })}`,
    `${bore ? 'G41.1' : 'G42.1'} D${2 * nose} L${bore ? 3 : 2}`,
    `G1 ${at(from)}`,
    ...pieces.map(move),
    'G40',
    'M2',
  ].join('\n');
}

/** It prints X as a radius, and an arc as its end Z and X, then its centre's. */
function traced(job) {
  writeFileSync(`${folder}/tools`, 'T1 P1\n');
  writeFileSync(`${folder}/part.ngc`, `${partProgram(job)}\n`);
  const output = execFileSync(`${HOME}/usr/bin/rs274`, ['-t', 'tools', '-g', 'part.ngc'], {
    env,
    cwd: folder,
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const moves = [];
  for (const [, kind, numbers] of output.matchAll(/(STRAIGHT_\w+|ARC_FEED)\((.*)\)/g)) {
    const [a, b, c, d] = numbers.split(',').map(Number);
    const from = moves.at(-1)?.to;
    const arc = () => ({
      to: { x: 2 * b, z: a },
      centre: { x: 2 * d, z: c },
      radius: Math.hypot(a - c, b - d),
    });
    moves.push({ from, ...(kind === 'ARC_FEED' ? arc() : { to: { x: 2 * a, z: c } }) });
  }
  return moves.slice(1);
}

test('it traces our compensated path within 0.002 mm, on 250 profiles', () => {
  let worst = 0;
  fc.assert(
    fc.property(profiles({ tiny: false }), job => {
      const { fields, choices, points, unit, nose, centreFor } = job;
      const text = calculate('templates', fields, { choices, points, unit }).program('profile');
      const ours = asPieces(readProgram(text).moves.slice(1), centreFor);
      const [first, last] = [ours[0].from, ours.at(-1).to];
      const onProfile = ({ r, z }) => r - z >= first.r - first.z && r - z <= last.r - last.z;
      // It rolls round a sharp outside corner, where we let the lines meet.
      const compared = traced(job)
        .filter(
          ({ radius }) =>
            !(Math.abs(radius - nose) < 0.0005) ||
            job.pieces.some(piece => Math.abs(piece.radius - 2 * nose) < 0.001),
        )
        .flatMap(move => pointsAlong(move, 6).map(centreFor))
        .filter(onProfile);
      const misses = compared.map(point => Math.abs(distanceTo(ours, point)));
      worst = Math.max(worst, ...misses);
      expect(compared.length).toBeGreaterThan(5);
      expect(worst).toBeLessThan(0.002);
    }),
    { numRuns: 250, endOnFailure: true },
  );
  console.info(`The widest miss is ${worst.toFixed(4)} mm.`);
});
