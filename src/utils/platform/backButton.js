/** Android's Back already reaches a dialog's Modal, and then the stack of screens. */
export const catchBack = () => undefined;
