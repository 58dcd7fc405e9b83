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
  expect([text('picker-material'), text('result-total')]).toEqual([
    'Test alloy (deleted)',
    '8.000 kg',
  ]);
});

test('a deleted material stays in its jobs as last edited, and leaves the picker', async () => {
  const storage = await startInMaterials();
  await addMaterial('Test alloy', { densityGcm3: '8' });
  await tap('tab-calculators');
  await open('weight', LITRE, { shape: 'plate' });
  await pick('Test alloy');
  await saveAs('Plate');
  await tap('tab-settings', 'open-materials', 'material-row');
  await fill({ densityGcm3: '4.5' });
  await tap('material-save', 'material-delete', 'confirm');
  await restart(storage);
  await tap('tab-saved', 'saved-row', 'picker-material');
  await write('picker-search', 'Test alloy');
  expect([text('result-total'), all(/^choice-material-/)]).toEqual(['4.500 kg', []]);
});

test('what is accepted is stored: no tab in a name, and no density past its limit', async () => {
  const storage = await startInMaterials();
  await addMaterial('Alloy\t=1+1', { densityGcm3: '25.0000000001', kc1: '1600' });
  await restart(storage);
  expect([has('storage-message'), storage.parsed('materials')]).toMatchObject([
    false,
    [{ name: 'Alloy =1+1', densityGcm3: 25 }],
  ]);
  await open('cutting', { vc: '100', diameter: '50', fr: '1/16', ap: '3' });
  await pick('Alloy =1+1');
  // 1600 × (1/16)^−0.25 = 3200 N/mm², and 3200 × 3 × 1/16 × 100 ÷ 60000 = 1.
  expect([text('result-kc'), text('result-power')]).toEqual(['3200 N/mm²', '1.00 kW']);
});

test.each([
  ['aluminum', 'aluminium-6061'],
  ['gray', 'iron-grey'],
  ['inconel', 'nickel-718'],
  ['delrin', 'pom'],
  ['45#', 'steel-1045'],
  ['45号钢', 'steel-1045'],
  ['赛钢', 'pom'],
])('%s finds %s first', async (query, id) => {
  await start();
  await tap('tile-weight', 'picker-material');
  await write('picker-search', query);
  expect(all(/^choice-material-/)[0].props.testID).toBe(`choice-material-${id}`);
});

test('built-in materials are listed, with nothing to edit or delete them by', async () => {
  await startInMaterials();
  expect(texts('built-in-row')[0]).toBe('Mild steel A36 / Q2357.85 g/cm³ · Vc 200–320 m/min');
  expect(all(/^material-(row|delete)$/)).toEqual([]);
});

test.each([
  ['', { densityGcm3: '8' }, 'name', /Enter: Name/],
  ['x'.repeat(81), { densityGcm3: '8' }, 'name', /most is 80/],
  ['Alloy', {}, 'densityGcm3', /Enter: Density/],
  ['Alloy', { densityGcm3: '0.009' }, 'densityGcm3', /0\.01 to 25 g\/cm³/],
  ['Alloy', { densityGcm3: '7850' }, 'densityGcm3', /0\.01 to 25 g\/cm³/],
  ['Alloy', { densityGcm3: '8', vcMin: '100' }, 'vcMax', /Enter: Highest Vc/],
  ['Alloy', { densityGcm3: '8', vcMax: '100' }, 'vcMin', /both ends/],
  ['brass', { densityGcm3: '8' }, 'name', /has this name/],
  ['Alloy', { densityGcm3: '8', vcMin: '100', vcMax: '90' }, 'vcMax', /below the lowest/],
])('%j with %j is refused at %s', async (name, fields, at, message) => {
  const storage = await startInMaterials();
  await addMaterial(name, fields);
  expect(text(`error-${at}`)).toMatch(message);
  expect(storage.writes).toEqual([]);
});
