// react-native-web selects on a timer. On a busy page that fires after the first key, which the
// second key then replaces: 150 becomes 50.
export const selectAll = input => input.select();

// A browser moves the caret itself when the text changes.
export function placeCaret() {}

let lastClicked;

/** A second click with a mouse is left alone, to place the caret. */
export const tapProps = onTap => ({
  onClick({ target, nativeEvent }) {
    if (nativeEvent.pointerType !== 'mouse' || target !== lastClicked) {
      onTap();
    }
    lastClicked = target;
    target.addEventListener('blur', () => target === lastClicked && (lastClicked = undefined), {
      once: true,
    });
  },
});
