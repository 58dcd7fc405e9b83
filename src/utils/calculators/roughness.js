import { choice, field, is, radiusField, result } from '../form/declare';
import { exceeds } from '../numbers/maths';
import { checkFeed } from '../machining/slips';
import { atMost, note, refuseIf } from '../text/messages';

const RZ_PER_RA = 4;

function largestFeed({ ra, noseRadius }) {
  const rz = RZ_PER_RA * ra;
  const feed = Math.sqrt((8 * noseRadius * rz) / 1000);
  refuseIf(exceeds(feed, 2 * noseRadius), 'ra', 'rougherThanNose', {
    max: atMost((500 * noseRadius) / RZ_PER_RA, 'roughness'),
  });
  return {
    results: { feed, rz },
    labels: { feed: 'largestFeed', rz: 'empirical' },
    headline: ['feed'],
    notices: [checkFeed(feed, 'ra'), note('empirical')],
  };
}

function compute(values) {
  const { mode, feed, noseRadius, rz: givenRz, ra: givenRa } = values;
  if (mode === 'feed') {
    return largestFeed(values);
  }
  refuseIf(exceeds(feed, 2 * noseRadius), 'feed', 'widerThanNose', {
    max: atMost(2 * noseRadius, 'feedPerRev'),
  });
  const turned = mode === 'turned';
  const rz = turned ? (1000 * feed ** 2) / (8 * noseRadius) : (givenRz ?? RZ_PER_RA * givenRa);
  return {
    results: { rz, ra: rz / RZ_PER_RA },
    labels: givenRa ? { rz: 'empirical' } : { ra: 'empirical', rz: turned ? 'theoretical' : 'rz' },
    headline: turned ? ['rz', 'ra'] : [givenRa ? 'rz' : 'ra'],
    notices: [note('empirical')],
  };
}

export default {
  id: 'roughness',
  inputs: [
    choice('mode', ['turned', 'feed', 'convert'], { modes: true }),
    choice('from', ['rz', 'ra'], { implied: true, when: is('mode', 'convert') }),
    field('feed', 'feedPerRev', { symbol: 'f', check: checkFeed, when: is('mode', 'turned') }),
    field('rz', 'roughness', { symbol: 'Rz', when: is('from', 'rz') }),
    field('ra', 'roughness', {
      symbol: 'Ra',
      when: ({ mode, from }) => mode === 'feed' || from === 'ra',
    }),
    radiusField('noseRadius', { symbol: 'rε', when: is('mode', 'turned', 'feed') }),
  ],
  results: {
    feed: result('feedPerRev', 'f'),
    rz: result('roughness', 'Rz'),
    ra: result('roughness', 'Ra'),
  },
  compute,
};
