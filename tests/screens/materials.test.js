import {
  addMaterial,
  all,
  fill,
  has,
  open,
  restart,
  saveAs,
  start,
  tap,
  text,
  texts,
  typed,
  write,
} from '../support/app';

const LITRE = { width: '100', thickness: '10', length: '1000' };

async function pick(name) {
  await tap('picker-material');
  await write('picker-search', name);
  await tap(/^choice-material-/);
}

async function startInMaterials() {
  const storage = await start();
  await tap('tab-settings', 'open-materials');
  return storage;
}

test('a custom material is in the Weight picker, and an edit updates the open result', async () => {
  await startInMaterials();
  await addMaterial('Test alloy', { densityGcm3: '8.0' });
  await tap('tab-calculators');
  await open('weight', LITRE, { shape: 'plate' });
  await pick('Test alloy');
  expect(text('result-total')).toBe('8.000 kg');
  await tap('tab-settings', 'open-materials', 'material-row');
  await fill({ densityGcm3: '4,5' });
  await tap('material-save', 'tab-calculators');
  expect(text('result-total')).toBe('4.500 kg');
});

test('its speed range reaches Cutting, which starts in the middle of it', async () => {
  await startInMaterials();
  await addMaterial('合金 <X>', { densityGcm3: '8', vcMin: '100', vcMax: '150' });
  await tap('tab-calculators', 'tile-cutting');
  await pick('合金 <X>');
  expect([typed('vc'), text('speed-range')]).toEqual(['125', 'Vc 100–150 m/min']);
});

test('open and saved calculations outlive their material', async () => {
  const storage = await startInMaterials();
  await addMaterial('Test alloy', { densityGcm3: '8' });
  await tap('tab-calculators');
  await open('weight', LITRE, { shape: 'plate' });
  await pick('Test alloy');
  await saveAs('Plate');
  await tap('tab-settings', 'open-materials', 'material-delete', 'confirm');
  expect(has('material-row')).toBe(false);
  await tap('tab-calculators');
  expect(text('result-total')).toBe('8.000 kg');
  await restart(storage);
  await tap('tab-saved', 'saved-row');
  expect([text('picker-material'), text('result-total')]).toEqual(['Test alloy', '8.000 kg']);
});

test('built-in materials are listed, with nothing to edit or delete them by', async () => {
  await startInMaterials();
  expect(texts('built-in-row')[0]).toBe('Mild steel A36 / Q2357.85 g/cm³ · Vc 200–320 m/min');
  expect(all(/^material-(row|delete)$/)).toEqual([]);
});

test.each([
  ['', { densityGcm3: '8' }, 'name', /Enter a name/],
  ['x'.repeat(81), { densityGcm3: '8' }, 'name', /most is 80/],
  ['Alloy', {}, 'densityGcm3', /Enter a density/],
  ['Alloy', { densityGcm3: '0.009' }, 'densityGcm3', /0\.01 to 25 g\/cm³/],
  ['Alloy', { densityGcm3: '7850' }, 'densityGcm3', /0\.01 to 25 g\/cm³/],
  ['Alloy', { densityGcm3: '8', vcMin: '100' }, 'vcMax', /both ends/],
  ['Alloy', { densityGcm3: '8', vcMin: '100', vcMax: '90' }, 'vcMax', /below the lowest/],
])('%j with %j is refused at %s', async (name, fields, at, message) => {
  const storage = await startInMaterials();
  await addMaterial(name, fields);
  expect(text(`error-${at}`)).toMatch(message);
  expect(storage.writes).toEqual([]);
});
