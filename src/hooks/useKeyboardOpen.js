import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android sends no "will" events.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';
// iOS also announces the empty view that stands in for the keyboard under a number field.
const LEAST_KEYBOARD = 100;

export function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${PHASE}Show`, ({ endCoordinates }) =>
        setOpen(endCoordinates.height > LEAST_KEYBOARD),
      ),
      Keyboard.addListener(`keyboard${PHASE}Hide`, () => setOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return open;
}
