// What cannot be understood is passed on as it is, for the schema to judge.
import { BUILT_IN_MATERIALS, namesOf } from '../../machining/materials';
import { cleanName, nameKey, unusedName } from '../../text/names';
import { version1Defaults } from './version1Defaults';

const isMap = value => typeof value === 'object' && value !== null && !Array.isArray(value);
const isJob = row => isMap(row?.inputs?.choices) && isMap(row.inputs.fields);
const mapRows = (rows, change) => (Array.isArray(rows) ? rows.map(change) : rows);

// Version 1 stored "50" with any number of spaces round it, which version 2 would call too long.
const trimmed = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([id, entry]) => [
      id,
      entry?.text?.length > 32 ? { ...entry, text: entry.text.trim() } : entry,
    ]),
  );

function withUniqueNames(materials) {
  const taken = new Set(BUILT_IN_MATERIALS.flatMap(namesOf).map(nameKey));
  return mapRows(materials, row => {
    if (typeof row?.name !== 'string') {
      return row;
    }
    const name = unusedName(cleanName(row.name), each => taken.has(nameKey(each)));
    taken.add(nameKey(name));
    return { ...row, name };
  });
}

/** Each job held its own copy of a deleted material. Copies that differ become rows of their own. */
function createDeletedMaterials(materials) {
  const ids = new Set(Array.isArray(materials) ? materials.map(row => row?.id) : []);
  const byContent = new Map();
  function idOf(copy) {
    const content = JSON.stringify(copy);
    if (!byContent.has(content)) {
      const earlier = [...byContent.values()].some(({ id }) => id === copy.id);
      const id = earlier ? `${copy.id}-${byContent.size}` : copy.id;
      byContent.set(content, { ...copy, id, name: cleanName(copy.name), deleted: true });
    }
    return byContent.get(content).id;
  }
  return {
    choiceFor: copy =>
      typeof copy?.name !== 'string' || ids.has(copy.id) ? {} : { material: idOf(copy) },
    rows: () => [...byContent.values()],
  };
}

function migrateSettings(settings) {
  const { gcodeSystem = 'A', ...rest } = settings;
  const control = { A: 'fanucA', B: 'fanucB' }[gcodeSystem] ?? String(gcodeSystem);
  return { separator: 'point', control, ...rest };
}

export function toVersion2({ settings, history, saved, materials, lastInputs, ...others }) {
  const deleted = createDeletedMaterials(materials);

  function typedInputs({ inputs: { material, choices, fields, ...rest } }) {
    return {
      ...rest,
      choices: { ...choices, ...deleted.choiceFor(material) },
      fields: trimmed(fields),
    };
  }

  function migrateJob(row) {
    if (!isJob(row)) {
      return row;
    }
    const inputs = typedInputs(row);
    const { choices, fields, defaults } = version1Defaults(row.calcType, inputs);
    return {
      ...row,
      ...(typeof row.name === 'string' && { name: cleanName(row.name) }),
      inputs: {
        ...(Object.keys(defaults).length > 0 && { defaults }),
        ...inputs,
        choices: { ...choices, ...inputs.choices },
        fields: { ...inputs.fields, ...fields },
      },
    };
  }

  // A tile opened on its newest inputs in History, in the default unit and with the machine's max rpm.
  const newest = {};
  for (const row of Array.isArray(history) ? history.filter(isJob) : []) {
    if (!Object.keys(newest).includes(row.calcType)) {
      const inputs = typedInputs(row);
      delete inputs.fields.maxRpm;
      newest[row.calcType] = { ...inputs, unit: settings?.unit === 'inch' ? 'inch' : 'mm' };
    }
  }

  const jobs = { saved: mapRows(saved, migrateJob), history: mapRows(history, migrateJob) };
  const live = withUniqueNames(materials);
  const used = [settings, history, saved, materials, others.favorites].some(Boolean);
  return {
    ...others,
    ...jobs,
    settings: used && isMap(settings ?? {}) ? migrateSettings(settings ?? {}) : settings,
    lastInputs: lastInputs ?? (history && newest),
    materials:
      deleted.rows().length > 0 ? [...(Array.isArray(live) ? live : []), ...deleted.rows()] : live,
  };
}
