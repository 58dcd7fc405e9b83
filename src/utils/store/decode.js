// Checks stored text against format version 1, which docs/storage.md describes.
import { DENSITY } from '../../constants/limits';
import { DEFAULT_SETTINGS, SETTING_OPTIONS } from '../../constants/settings';

const isText = value => typeof value === 'string';
const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value);
const isDate = value => isText(value) && !Number.isNaN(Date.parse(value));
const isUnit = value => SETTING_OPTIONS.unit.includes(value);
const isPositive = value => Number.isFinite(value) && value > 0;
const isMapOf = (value, isItem) => isObject(value) && Object.values(value).every(isItem);

const isEntry = entry =>
  isObject(entry) &&
  (entry.text === undefined || (isText(entry.text) && isUnit(entry.unit))) &&
  (Number.isFinite(entry.value) || (entry.value === undefined && isText(entry.text)));

const isMaterial = row =>
  isObject(row) &&
  isText(row.id) &&
  isText(row.name) &&
  isPositive(row.densityGcm3) &&
  row.densityGcm3 >= DENSITY.min &&
  row.densityGcm3 <= DENSITY.max &&
  ([row.vcMin, row.vcMax].every(isPositive) ||
    (row.vcMin === undefined && row.vcMax === undefined));

// `calcType` may be unknown: such a row is from a later release, and is kept for it.
const isCalculation = row =>
  isObject(row) &&
  isText(row.id) &&
  isText(row.calcType) &&
  isUnit(row.unit) &&
  isDate(row.createdAt) &&
  isMapOf(row.inputs?.choices, isText) &&
  isMapOf(row.inputs.fields, isEntry) &&
  (row.inputs.material === undefined || isMaterial(row.inputs.material));

const isSetting = ([name, value]) =>
  name === 'maxRpm'
    ? value === null || (isPositive(value) && Number.isInteger(value))
    : !Object.keys(SETTING_OPTIONS).includes(name) || SETTING_OPTIONS[name].includes(value);

const listOf = isRow => parsed => {
  const value = Array.isArray(parsed) ? parsed.filter(isRow) : [];
  return { value, damaged: !Array.isArray(parsed) || value.length < parsed.length };
};

const DECODERS = {
  saved: listOf(
    row =>
      isCalculation(row) &&
      isText(row.name) &&
      Array.isArray(row.outputs) &&
      row.outputs.every(isText),
  ),
  history: listOf(row => isCalculation(row) && isText(row.outputSummary)),
  materials: listOf(isMaterial),
  favorites: listOf(row => isObject(row) && isText(row.calcType) && Number.isFinite(row.position)),
  settings(parsed) {
    const { value, damaged } = listOf(isSetting)(isObject(parsed) && Object.entries(parsed));
    return { value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(value) }, damaged };
  },
};

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Gives all that is sound in `text` as `value`, and says if any of it was `damaged`. */
export function decode(key, text) {
  const { value, damaged } = DECODERS[key](parse(text));
  return { value, damaged: damaged && text !== null };
}
