/**
 * A view of a session for one part of the screen. While that part is out of view it skips keys, and it
 * catches up as it comes into view, or as soon as anything but a key happens.
 */
export function createCatchUp(session) {
  const listeners = new Set();
  let [inView, shown, unsubscribe] = [true];

  function current() {
    if (!shown || inView || !session.isTyping()) {
      shown = session.current();
    }
    return shown;
  }

  function passOn() {
    if (inView || !session.isTyping()) {
      listeners.forEach(listener => listener());
    }
  }

  return {
    current,
    subscribe(listener) {
      unsubscribe ??= session.subscribe(passOn);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          unsubscribe();
          unsubscribe = undefined;
        }
      };
    },
    setInView(now) {
      if (now !== inView) {
        inView = now;
        passOn();
      }
    },
  };
}
