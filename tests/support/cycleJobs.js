// The least that a G71 step and a G76 thread need.
export const STEP = {
  startX: 52,
  startZ: 2,
  endX: 40,
  endZ: -30,
  depth: 2,
  retract: 0.5,
  allowanceX: 0.4,
  allowanceZ: 0.1,
  feed: 0.25,
};
export const THREAD = {
  startX: 24,
  startZ: 5,
  endX: 18.16,
  endZ: -20,
  threadDepth: 0.92,
  lead: 1.5,
};
