import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { deviceStorage } from '../../src/utils/platform/storage';

async function stored(key) {
  let text;
  await deviceStorage.update([key], texts => {
    text = texts[key];
    return {};
  });
  return text;
}

test('text past what Android reads in one value is stored in parts, and comes back whole', async () => {
  const long = `x${'🔧'.repeat(700000)}`;
  await deviceStorage.update(['saved'], () => ({ saved: long }));
  const database = createAsyncStorage('lathe-calc');
  const parts = Object.values(await database.getMany(await database.getAllKeys()));
  expect(
    parts.map(part => Buffer.byteLength(part) < 2e6 && Buffer.from(part).toString() === part),
  ).toEqual([true, true, true]);
  expect((await stored('saved')) === long).toBe(true);

  await deviceStorage.update(['saved'], () => ({ saved: '[]' }));
  expect([await stored('saved'), await stored('history')]).toEqual(['[]', null]);
});
