// The second half of a double tap must not land on what the first half brought up. So when a tap
// changes what is under the finger, a shield takes all touches until a double tap's time is up.
import { DOUBLE_TAP_MS } from '../../constants/limits';

const listeners = new Set();
let [tapTimer, raised] = [undefined, false];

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
    setRaised(false);
  }, DOUBLE_TAP_MS);
}

export const raiseShield = () => setRaised(tapTimer !== undefined);

export const isShieldRaised = () => raised;

export function subscribeToShield(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
