// Stored format version 2. docs/storage.md says what each part means.
import * as v from 'valibot';
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from '../../constants/settings';

export const VERSION = 2;

/** Data with no readable version is taken for the first. */
export const versionOf = stored => (Number(stored) >= 1 ? Math.floor(stored) : 1);

const text = v.string();
const number = v.pipe(v.number(), v.finite());
const positive = v.pipe(number, v.gtValue(0));
const flag = v.optional(v.boolean());
const time = v.pipe(
  text,
  v.check(value => !Number.isNaN(Date.parse(value))),
);
const unit = v.picklist(SETTING_OPTIONS.unit);
// To the library, a list is a record too.
const byId = item =>
  v.pipe(
    v.custom(value => !Array.isArray(value)),
    v.record(text, item),
  );

const entry = v.pipe(
  v.object({
    text: v.optional(text),
    unit: v.optional(unit),
    value: v.optional(number),
    estimate: flag,
    fromEstimate: flag,
    own: flag,
  }),
  v.check(each =>
    each.text === undefined ? each.value !== undefined || each.own : Boolean(each.unit),
  ),
);

const inputs = {
  choices: byId(text),
  fields: byId(entry),
  lists: v.optional(byId(v.array(v.objectWithRest({ option: v.optional(text) }, entry)))),
  defaults: v.optional(byId(number)),
};

// `calcType` may be unknown: such a row is from a later release, and is kept for it.
const job = { id: text, calcType: text, unit, createdAt: time, inputs: v.object(inputs) };

const material = v.pipe(
  v.object({
    id: text,
    name: text,
    densityGcm3: positive,
    vcMin: v.optional(positive),
    vcMax: v.optional(positive),
    kc1: v.optional(positive),
    deleted: flag,
  }),
  v.check(({ vcMin, vcMax }) => (vcMin === undefined) === (vcMax === undefined)),
);

const form = v.object({
  ...inputs,
  unit,
  otherModes: v.optional(byId(v.object(inputs))),
  lastEdited: v.optional(text),
});

const setting = v.partial(
  v.object({
    ...Object.fromEntries(
      Object.entries(SETTING_OPTIONS).map(([name, options]) => [name, v.picklist(options)]),
    ),
    // Any text: a control that this release does not know is reported, and never replaced.
    control: text,
    maxRpm: v.nullable(v.pipe(positive, v.integer())),
    power: v.nullable(positive),
  }),
);

// Rows are checked one by one, so that a bad one costs only itself, and each keeps any unknown keys.
const listOf = row => parsed => {
  const value = Array.isArray(parsed) ? parsed.filter(each => v.is(row, each)) : [];
  return { value, damaged: value.length !== parsed?.length || !Array.isArray(parsed) };
};

const mapOf =
  (isSound, defaults = {}) =>
  parsed => {
    const entries = v.is(byId(v.any()), parsed) ? Object.entries(parsed) : undefined;
    const sound = entries?.filter(([name, value]) => isSound(name, value)) ?? [];
    return {
      value: { ...defaults, ...Object.fromEntries(sound) },
      damaged: sound.length !== entries?.length,
    };
  };

const KEYS = {
  settings: mapOf((name, value) => v.is(setting, { [name]: value }), DEFAULT_SETTINGS),
  lastInputs: mapOf((_, value) => v.is(form, value)),
  materials: listOf(material),
  favorites: listOf(v.object({ calcType: text, position: number })),
  history: listOf(v.object({ ...job, outputSummary: text })),
  saved: listOf(v.object({ ...job, name: text, outputs: v.array(text) })),
};

/** Nothing, for text that is no JSON. */
export function parse(stored) {
  try {
    return JSON.parse(stored) ?? undefined;
  } catch {
    return undefined;
  }
}

/** Gives all that is sound in a key's `parsed` value, and says if any of it was `damaged`. */
export const soundPart = (key, parsed) => KEYS[key](parsed);
