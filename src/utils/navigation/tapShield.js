// The second half of a double tap must not land on what the first half brought up. So when a tap
// changes what is under the finger, a shield takes all touches until a double tap's time is up.
import { DOUBLE_TAP_MS } from '../../constants/limits';

const listeners = new Set();
let [tapTimer, raised] = [];

function setRaised(now) {
  if (now !== raised) {
    raised = now;
    listeners.forEach(listener => listener());
  }
}

export function noteTap() {
  clearTimeout(tapTimer);
  tapTimer = setTimeout(() => {
    tapTimer = undefined;
    setRaised(undefined);
  }, DOUBLE_TAP_MS);
}

/** `over` 'all', or over the 'form' alone, which leaves the keypad free. */
export const raiseShield = over => tapTimer !== undefined && raised !== 'all' && setRaised(over);

export const shieldedPart = () => raised;

export function subscribeToShield(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
