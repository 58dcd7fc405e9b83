/** A metric value in a message, shown in the user's unit. */
export const amount = (value, quantity = 'length') => ({ value, quantity });

/** `tone` is 'note' or 'caution'. */
export const notice = (id, params, tone = 'note') => ({ id, key: `notices.${id}`, params, tone });

/** Inputs that read well but make no sense together. With no `field`, the whole form is at fault. */
export class InputError extends Error {
  constructor(field, key, params) {
    super(key);
    Object.assign(this, { field, key: `errors.${key}`, params });
  }
}
