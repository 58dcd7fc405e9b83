import strings from '../../constants/strings/roughness';
import { choice, field, is, result } from '../form/declare';
import { exceeds } from '../numbers/maths';
import { amount, InputError, notice } from '../text/messages';

const RZ_PER_RA = 4;

function compute({ mode, feed, noseRadius, rz: givenRz, ra: givenRa }) {
  if (exceeds(feed, 2 * noseRadius)) {
    throw new InputError('feed', 'widerThanNose', { max: amount(2 * noseRadius, 'feedPerRev') });
  }
  const turned = mode === 'turned';
  const rz = turned ? (1000 * feed ** 2) / (8 * noseRadius) : (givenRz ?? RZ_PER_RA * givenRa);
  return {
    results: { rz, ra: rz / RZ_PER_RA },
    labels: givenRa ? { rz: 'empirical' } : { ra: 'empirical', rz: turned ? 'theoretical' : 'rz' },
    headline: turned ? ['rz', 'ra'] : [givenRa ? 'rz' : 'ra'],
    notices: [notice('empirical')],
  };
}

export default {
  id: 'roughness',
  strings,
  glyph: 'M2 23q3.5 6 7 0q3.5 6 7 0q3.5 6 7 0q3.5 6 7 0M7 11l5 8 9-15h8M7 11h9.8',
  inputs: [
    choice('mode', ['turned', 'convert']),
    field('feed', 'feedPerRev', { symbol: 'f', when: is('mode', 'turned') }),
    field('noseRadius', 'length', { symbol: 'rε', when: is('mode', 'turned') }),
    choice('from', ['rz', 'ra'], { implied: true, when: is('mode', 'convert') }),
    field('rz', 'roughness', { symbol: 'Rz', when: is('from', 'rz') }),
    field('ra', 'roughness', { symbol: 'Ra', when: is('from', 'ra') }),
  ],
  results: { rz: result('roughness', 'Rz'), ra: result('roughness', 'Ra') },
  compute,
};
