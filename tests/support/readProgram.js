// Runs a program's text as its control would, and shares no code with the writers. Points are
// {x, z} in mm, with x a diameter.

const DIALECTS = {
  '(FANUC G-CODE SYSTEM B)': { clamp: 92, perRev: 95, threadPass: 78 },
  '(HAAS)': { clamp: 50, perRev: 99, threadPass: 92, oneBlock: true },
};
const USUAL = { clamp: 50, perRev: 99, threadPass: 92 };

function parse(line) {
  const block = { G: [] };
  for (const [, letter, digits] of line.matchAll(/([A-Z])(-?[\d.]+)/g)) {
    if (letter === 'G') {
      block.G.push(Number(digits));
    } else {
      block[letter] = Number(digits);
    }
  }
  return block;
}

/** The centre of an arc under 180°, seen with Z to the right and X up. */
function centreOf(from, to, radius, clockwise) {
  const [dz, dr] = [to.z - from.z, (to.x - from.x) / 2];
  const chord = Math.hypot(dz, dr);
  if (chord > 2 * radius) {
    throw new Error(`R${radius} cannot span ${chord}`);
  }
  const rise = ((clockwise ? 1 : -1) * Math.sqrt(radius ** 2 - chord ** 2 / 4)) / chord;
  return { z: (from.z + to.z) / 2 + dr * rise, x: (from.x + to.x) / 2 - 2 * dz * rise };
}

/** Points along a move, its end included. */
export function pointsAlong({ from, to, centre, radius }, steps = 12) {
  return Array.from({ length: steps + 1 }, (_, step) => {
    const x = from.x + ((to.x - from.x) * step) / steps;
    const z = from.z + ((to.z - from.z) * step) / steps;
    const scale = centre ? radius / Math.hypot((x - centre.x) / 2, z - centre.z) : 1;
    return centre
      ? { x: centre.x + (x - centre.x) * scale, z: centre.z + (z - centre.z) * scale }
      : { x, z };
  });
}

/**
 * Gives the `moves`, each `{kind, from, to}`, where kind is 'rapid', 'cut' or 'thread'. The straight
 * passes of a roughing cycle are apart, in `roughing`, and `moves` has its finishing pass.
 */
export function readProgram(text, origin = { x: 9000, z: 9000 }) {
  const lines = text.split('\n');
  const dialect = DIALECTS[lines[1]] ?? USUAL;
  const blocks = lines.filter(line => !line.startsWith('(')).map(parse);
  const inch = lines[1].startsWith('(INCH') || blocks.some(({ G }) => G.includes(20));
  const mm = value => (value === undefined ? undefined : value * (inch ? 25.4 : 1));
  const counted = value => mm(value / (inch ? 1e4 : 1e3));
  const found = { moves: [], roughing: [] };
  let [at, mode, feed, settings, lastPass] = [origin];

  function move(kind, { X, Z }, extra) {
    const to = { x: mm(X) ?? at.x, z: mm(Z) ?? at.z };
    found.moves.push({ kind, from: at, to, feed, ...extra?.(to) });
    at = to;
  }

  function plainMove(block) {
    mode = block.G.find(code => code <= 3 || code === 32) ?? mode;
    feed = mm(block.F) ?? feed;
    const radius = mm(block.R);
    const arc = to => ({ radius, centre: centreOf(at, to, radius, mode === 2) });
    move(
      { 0: 'rapid', 32: 'thread' }[mode] ?? 'cut',
      block,
      mode === 2 || mode === 3 ? arc : undefined,
    );
  }

  function threadPass(end, taper) {
    const from = { x: end.x + 2 * taper, z: at.z };
    found.moves.push(
      { kind: 'rapid', from: at, to: from },
      { kind: 'thread', from, to: end, feed },
    );
    found.moves.push({ kind: 'rapid', from: end, to: { x: at.x, z: end.z } });
  }

  function threadCycle(block) {
    feed = mm(block.F);
    const end = { x: mm(block.X), z: mm(block.Z) };
    const [depth, first] = dialect.oneBlock
      ? [mm(block.K), mm(block.D)]
      : [counted(block.P), counted(block.Q)];
    const [least, allowance] = dialect.oneBlock ? [0, 0] : [counted(settings.Q), mm(settings.R)];
    const depths = [];
    while (!(depths.at(-1) >= depth - allowance - 1e-9)) {
      const next = Math.max(first * Math.sqrt(depths.length + 1), (depths.at(-1) ?? 0) + least);
      depths.push(Math.min(next, depth - allowance));
    }
    const finishing = dialect.oneBlock ? 0 : Math.floor(settings.P / 1e4);
    for (const each of [...depths, ...Array(finishing).fill(depth)]) {
      threadPass(
        { ...end, x: end.x + 2 * Math.sign(at.x - end.x) * (depth - each) },
        mm(block.R) ?? 0,
      );
    }
  }

  function profileBetween({ P, Q }) {
    const [start, count] = [at, found.moves.length];
    blocks
      .slice(
        blocks.findIndex(({ N }) => N === P),
        blocks.findIndex(({ N }) => N === Q) + 1,
      )
      .forEach(plainMove);
    at = start;
    return found.moves.splice(count);
  }

  function roughingCycle(block, across) {
    const along = across === 'x' ? 'z' : 'x';
    const depth =
      mm(dialect.oneBlock ? block.D : settings[across === 'x' ? 'U' : 'W']) *
      (across === 'x' ? 2 : 1);
    const [first, ...rest] = profileBetween(block);
    if (first.from[along] !== first.to[along]) {
      throw new Error('The P block of a type I profile moves one axis only.');
    }
    const shift = ({ x, z }) => ({ x: x + mm(block.U), z: z + mm(block.W) });
    const stock = rest.flatMap(each => pointsAlong(each, each.centre ? 60 : 1)).map(shift);
    const way = Math.sign(first.to[across] - at[across]);
    for (
      let level = at[across] + way * depth;
      (stock[0][across] - level) * way > 1e-6;
      level += way * depth
    ) {
      const index = stock.findIndex(point => (point[across] - level) * way <= 0);
      const [a, b] = [stock[index - 1], stock[index]];
      const end =
        a[along] + ((b[along] - a[along]) * (level - a[across])) / (b[across] - a[across]);
      found.roughing.push({
        from: { ...at, [across]: level },
        to: { [across]: level, [along]: end },
        feed: mm(block.F),
      });
    }
  }

  for (let index = 0; index < blocks.length; index++) {
    const block = blocks[index];
    const has = code => block.G.includes(code);
    const moves = block.X !== undefined || block.Z !== undefined;
    found.perRev ||= has(dialect.perRev);
    found.clamp = has(dialect.clamp) && !moves ? block.S : found.clamp;
    found.speed = has(96) || has(97) ? block.S : found.speed;
    if ((has(71) || has(72)) && block.P) {
      roughingCycle(block, has(71) ? 'x' : 'z');
      index = blocks.findIndex(({ N }) => N === block.Q);
    } else if (has(70)) {
      feed = undefined;
      const profile = profileBetween(block);
      found.moves.push(...profile, { kind: 'rapid', from: profile.at(-1).to, to: at });
    } else if (has(71) || has(72) || (has(76) && !moves)) {
      settings = block;
    } else if (has(76)) {
      threadCycle(block);
    } else if (moves && (has(dialect.threadPass) || (mode === 'pass' && block.G.length === 0))) {
      [mode, lastPass] = ['pass', { ...(has(dialect.threadPass) ? {} : lastPass), ...block }];
      feed = mm(lastPass.F);
      threadPass({ x: mm(lastPass.X), z: mm(lastPass.Z) }, mm(lastPass.R) ?? 0);
    } else if (moves) {
      plainMove(block);
    }
  }
  return found;
}
