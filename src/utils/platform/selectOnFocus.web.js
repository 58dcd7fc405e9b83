// react-native-web selects on a timer. On a busy page that fires after the first key, which the
// second key then replaces: 150 becomes 50.
export const selectOnFocus = (selects, onFocus) => ({
  onFocus({ target }) {
    onFocus();
    if (selects) {
      target.select();
      // A click may still put the caret where it landed, so select again unless typing has begun.
      const timer = setTimeout(() => document.activeElement === target && target.select());
      target.addEventListener('input', () => clearTimeout(timer), { once: true });
    }
  },
});
