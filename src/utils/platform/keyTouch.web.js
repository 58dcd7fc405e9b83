/** Calls `onEnd` in place of the mouse events and the click that a browser makes up after a touch. */
export const touchEndProps = onEnd => ({
  onTouchEnd(event) {
    event.preventDefault();
    onEnd();
  },
});
