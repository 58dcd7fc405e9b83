/**
 * @typedef {object} Program What a calculator wants done, in no control's words.
 * @property {string} id
 * @property {Operation[]} operations
 * @property {{noseRadius: number}} [moves] Set if it goes inside the user's own program, and so must
 *   set no unit or mode. Otherwise it is a cycle, which does.
 * @property {Program} [instead] To write where the control has no safe form of this one.
 * @property {Object<string, string>} [blame] The input at fault if an operation's value rounds to
 *   zero, by that value's name. Without an entry, it is the input of the same name.
 */
export const PROGRAM_KEYS = ['id', 'operations', 'moves', 'instead', 'blame'];

const THREAD = [
  ...['start', 'end', 'taper', 'lead', 'depth', 'firstCut', 'smallestCut'],
  ...['finishAllowance', 'finishPasses', 'pullOut', 'toolAngle'],
];

/**
 * @typedef {{kind: string}} Operation
 * Its values are metric, a point is `{x, z}` with x a diameter, and depths and cuts are per side.
 * - `spindle` has an `rpm`, or a `vc` with its `maxRpm`. `feed` has `perRev` or `perMinute`.
 * - `rapid` and `line` go to an `x`, a `z` or both. `path` follows a Path (see geometry/contour.js).
 * - `roughing` cuts `along` 'z' or 'x' from `start` down to its `path`, and then finishes that. Its
 *   allowances are signed toward the start.
 * - `thread` is one cycle, and `threadPasses` the same pass by pass. `end` is the root's, `taper` the
 *   root's radius at the start less that at the end, and `pullOut` in tenths of the lead.
 * - `tap` is rigid, on the centre line.
 */
export const OPERATION_KEYS = {
  comment: ['text'],
  tool: ['number'],
  spindle: ['rpm', 'vc', 'maxRpm', 'reverse'],
  feed: ['perRev', 'perMinute'],
  rapid: ['x', 'z'],
  line: ['x', 'z'],
  path: ['path'],
  roughing: [
    ...['along', 'start', 'path', 'noseRadius', 'depth', 'retract', 'allowanceX', 'allowanceZ'],
    ...['feed', 'finishFeed', 'firstBlock', 'lastBlock'],
  ],
  thread: THREAD,
  threadPasses: THREAD,
  tap: ['rpm', 'startZ', 'endZ', 'lead'],
};

export const operation = (kind, values) => ({ kind, ...values });

/** A program of moves along one path. */
export const movesProgram = (id, path, noseRadius = 0) => ({
  id,
  moves: { noseRadius },
  operations: [operation('path', { path })],
});
