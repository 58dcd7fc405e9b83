import { formatNumber } from '../numbers/formatNumber';
import { fromMetric } from '../numbers/units';
import { InputError, note } from '../text/messages';
import { comment } from './commonBlocks';
import { findControl } from './controls';
import { createWords, LeftOut } from './words';

const STILL_KINDS = ['comment', 'spindle', 'feed'];

/** "heavyFeed" becomes "HEAVY FEED": a control shows only capitals, and no Chinese. */
const spelledOut = id => id.replace(/[A-Z]/g, ' $&').toUpperCase();

function noseText(noseRadius, unit) {
  const radius = formatNumber(fromMetric(noseRadius, 'length', unit), 0, 4);
  return noseRadius > 0 ? `NOSE RADIUS ${radius} INCLUDED` : 'NOSE RADIUS NOT INCLUDED';
}

function opening({ moves, operations }, { heading, codes }, unit, cautions) {
  const { noseRadius } = moves ?? operations.find(each => 'noseRadius' in each) ?? {};
  const travels = operations.some(({ kind }) => !STILL_KINDS.includes(kind));
  const comments = [
    'REFERENCE ONLY - VERIFY BEFORE USE',
    moves ? `${unit.toUpperCase()} - ${noseText(noseRadius, unit)}` : heading,
    ...(!moves && noseRadius !== undefined ? [noseText(noseRadius, unit)] : []),
    ...cautions.map(id => `CAUTION - ${spelledOut(id)}`),
  ];
  const modes = moves ? [] : [unit === 'inch' ? 'G20' : 'G21', travels && codes.absolute];
  return [...comments.map(comment), ...modes.filter(Boolean).map(code => [code])];
}

function write(program, control, unit, cautions) {
  const words = createWords(unit, program.blame);
  const blocks = [
    ...opening(program, control, unit, cautions),
    ...program.operations.flatMap(each => control.writers[each.kind](each, words, control.codes)),
  ].filter(Boolean);
  const lines = blocks.map(block =>
    block.comment
      ? { text: `(${block.comment})`, isComment: true }
      : { text: block.filter(Boolean).join(' ') },
  );
  return { id: program.id, lines, text: lines.map(({ text }) => text).join('\n') };
}

/**
 * Gives the `programs` that the control can take, each `{id, lines, text}`, and `notices` for those
 * that it cannot. A word that rounds to zero is an InputError only if it leaves no program at all.
 */
export function writePrograms(wanted, { control: controlId, unit, cautions = [] }) {
  const control = findControl(controlId);
  if (!control) {
    const notices = wanted.length > 0 ? [note('unknownControl', { name: controlId })] : [];
    return { programs: [], notices };
  }
  const [programs, notices, zeros] = [[], new Map(), []];
  function attempt(program) {
    try {
      programs.push(write(program, control, unit, cautions));
    } catch (failure) {
      if (failure instanceof InputError) {
        zeros.push(failure);
        notices.set('zeroWord', note('zeroWord', failure.params));
      } else if (failure instanceof LeftOut) {
        notices.set(failure.notice.id, failure.notice);
        if (program.instead) {
          attempt(program.instead);
        }
      } else {
        throw failure;
      }
    }
  }
  wanted.forEach(attempt);
  if (programs.length === 0 && zeros.length > 0) {
    throw zeros[0];
  }
  return { programs, notices: [...notices.values()] };
}
