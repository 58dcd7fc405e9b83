import { field } from '../form/declare';
import { checkRpm } from '../machining/slips';

export const maxRpmField = details =>
  field('maxRpm', 'rpm', { machine: true, check: checkRpm, ...details });

export const MACHINE_FORM = {
  inputs: [
    maxRpmField({ optional: true }),
    field('power', 'power', { machine: true, optional: true, min: 0.05, max: 500 }),
  ],
  compute: () => ({}),
};
