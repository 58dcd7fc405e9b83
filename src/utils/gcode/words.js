// A program is a list of blocks, and a block a list of words: fixed text such as 'G00', or one of
// these. Values are metric. `field` is the input to blame if the word would round to zero.

export const axis = (letter, value, field) => ({ kind: 'axis', letter, value, field });

export const point = (x, z) => [axis('X', x), axis('Z', z)];

/** G76's P and Q, which count 0.001 mm or 0.0001 in and take no point. */
export const increments = (letter, value, field) => ({ kind: 'increments', letter, value, field });

export const feed = (value, field) => ({ kind: 'feed', letter: 'F', value, field });

export const rpm = (value, field) => ({ kind: 'rpm', letter: 'S', value, field });

export const surfaceSpeed = (value, field) => ({ kind: 'surfaceSpeed', letter: 'S', value, field });

// The codes that differ between G-code systems.
export const CLAMP = { A: 'G50', B: 'G92' };
export const PER_MINUTE = { A: 'G98', B: 'G94' };
export const PER_REV = { A: 'G99', B: 'G95' };

export const constantRpm = (value, field) => ['G97', rpm(value, field), 'M03'];

/** For a contour, which takes its feed from the program that it is pasted into. */
export const FEED_REMINDER = ['(SET SPEED AND FEED FIRST)'];
