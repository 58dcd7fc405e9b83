import fanucA from './fanucA';

export default {
  id: 'fanucB',
  heading: 'FANUC G-CODE SYSTEM B',
  // On every other control G92 cuts a thread and clamps nothing.
  needsConfirming: true,
  codes: { clamp: 'G92', perRev: 'G95', perMinute: 'G94', threadPass: 'G78', absolute: 'G90' },
  writers: fanucA.writers,
};
