import { choice, is, only, result } from '../../form/declare';
import { draw } from './drawing';
import { profileOf } from './profile';
import { computeRoughing, ROUGHING_INPUTS } from './roughing';
import { computeThreading, THREADING_INPUTS } from './threading';

export default {
  id: 'templates',
  inputs: [
    choice('cycle', ['g71', 'g72', 'g76'], { modes: true }),
    ...only(is('cycle', 'g71', 'g72'), ROUGHING_INPUTS),
    ...only(is('cycle', 'g76'), THREADING_INPUTS),
  ],
  results: {
    cycle: result(),
    passes: result('count'),
    time: result('estimatedSeconds'),
    lead: result('lead', 'F'),
    threadFeed: result('threadFeed'),
  },
  // A bad row shows at once, and not only when the fields below the list are filled in.
  earlyError: values => values.points?.length > 0 && profileOf(values).error,
  compute: (values, context) =>
    (values.cycle === 'g76' ? computeThreading : computeRoughing)(values, context),
  draw,
};
