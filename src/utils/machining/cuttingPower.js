const MOTOR_EFFICIENCY = 0.8;
export const USUAL_MC = 0.25;

/** Kienzle's specific cutting force in N/mm², at a feed in mm/rev. NaN for a material with no kc1. */
export const cuttingForceOf = ({ kc1, mc = USUAL_MC }, feed) => kc1 * feed ** -mc;

/** In kW and N·m. `maxAp` is the depth of cut that takes all of the spindle's `power`. */
export function cuttingPower({ kc, ap, fr, vc, rpm }, power) {
  const perMm = (kc * fr * vc) / 60000;
  return {
    power: perMm * ap,
    motorPower: (perMm * ap) / MOTOR_EFFICIENCY,
    torque: (30000 * perMm * ap) / (Math.PI * rpm),
    maxAp: (power * MOTOR_EFFICIENCY) / perMm,
  };
}
