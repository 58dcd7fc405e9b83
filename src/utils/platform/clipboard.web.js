// The clipboard library reports success even when a browser refuses.
export const writeClipboard = async text => navigator.clipboard.writeText(text);
