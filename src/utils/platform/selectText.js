/**
 * Selects once, to show that the next key replaces the text. `selectTextOnFocus` would select again at
 * Android's next layout, and so eat a character. The keypad does not depend on the selection.
 */
export const selectAll = (input, length) => input.setSelection?.(0, length);

/** After a key of ours, since a phone keeps the old selection over new text. */
export const placeCaret = (input, length) => input.setSelection?.(length, length);

/** A text input's props for calling `onTap` at each tap on it. */
export const tapProps = onTap => ({ onPress: onTap });
