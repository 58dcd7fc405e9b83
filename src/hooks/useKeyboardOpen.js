import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android sends no "will" events.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${PHASE}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${PHASE}Hide`, () => setOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return open;
}
