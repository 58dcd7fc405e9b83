import { LeftOut } from '../words';
import fanucA from './fanucA';

const leftOut = reason => () => {
  throw new LeftOut(reason);
};

export default {
  id: 'gsk',
  heading: 'GSK 980T SERIES',
  codes: fanucA.codes,
  writers: {
    ...fanucA.writers,
    // Parameters make G76's P and Q count 0.001 mm, 0.0001 mm or whole mm.
    thread: leftOut('noSafeCycle'),
    tap: leftOut('noRigidTap'),
  },
};
