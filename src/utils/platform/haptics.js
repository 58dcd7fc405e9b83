import { trigger } from 'react-native-haptic-feedback';

// On Android, `clockTick` goes through the view and so needs no VIBRATE permission.
export const tick = () => trigger('clockTick');
