/** A text input's props for calling `onFocus` and, if `selects`, selecting its text. */
export const selectOnFocus = (selects, onFocus) => ({ selectTextOnFocus: selects, onFocus });
