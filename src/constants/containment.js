// A phone has no such style.
export const CONTAINED = {};
