/** On Android, a Modal's `onRequestClose` already answers Back. */
export function useBackCloses() {}
