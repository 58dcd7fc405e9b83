/**
 * @typedef {{key: string, params?: object}} Message
 * A param is text, an `amount` or another message.
 */
export const message = (key, params) => ({ key, params });

/**
 * A metric value in a message, shown in the user's unit. `style` may ask for it `bare`, without that
 * unit, or in another of the display's `format`s.
 */
export const amount = (value, quantity = 'length', style) => ({ value, quantity, ...style });

// A limit is rounded toward the allowed side, so that it is accepted when typed as printed.
export const atLeast = (value, quantity) => ({ ...amount(value, quantity), rounding: 'up' });
export const atMost = (value, quantity) => ({ ...amount(value, quantity), rounding: 'down' });
export const justOver = (value, quantity) => atLeast(value + 1e-4, quantity);
export const justUnder = (value, quantity) => atMost(value - 1e-4, quantity);

/** `wording` picks another text for the same notice. */
export const note = (id, params, wording = id) => ({
  id,
  tone: 'note',
  ...message(`notices.${wording}`, params),
});

/** It also shows in the readout, and goes into each program as a comment. */
export const caution = (...details) => ({ ...note(...details), tone: 'caution' });

/**
 * Every refusal of what the user entered. With no `field`, the whole form is at fault. Where more
 * typing may mend it, `waitFor` says when to show it: at a 'pause', or on 'leaving' the field.
 */
export class InputError extends Error {
  constructor(field, key, params, waitFor) {
    super(key);
    Object.assign(this, { field, key: `errors.${key}`, params, waitFor });
  }
}

export function refuseIf(wrong, ...details) {
  if (wrong) {
    throw new InputError(...details);
  }
}

/** What `work` returns, or `{error}` if it refuses. */
export function orError(work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof InputError) {
      return { error };
    }
    throw error;
  }
}
