export const CONTAINED = { contain: 'size layout' };
