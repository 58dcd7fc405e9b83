import { createMemoryStorage } from './memoryStorage';
import { blocks, choose, fill, fillPoints, has, start, tap, text, typed } from './app';

/**
 * Runs each example through a calculator's screen. `shows` maps a test id to its whole text, to a
 * pattern, to a program's blocks without its comments, or to null if it must be absent.
 */
export function workedExamples(calculator, examples) {
  test.each(Object.entries(examples))(`${calculator}: %s`, async (_, example) => {
    const { settings, unit, choices = {}, fields = {}, points = [], then = [], shows } = example;
    await start(createMemoryStorage(settings && { settings }));
    await tap(`tile-${calculator}`, ...(unit ? [`unit-${unit}`] : []));
    await choose(choices);
    await fill(fields);
    await fillPoints(points);
    await tap(...then);
    for (const [id, expected] of Object.entries(shows)) {
      if (expected === null) {
        expect([id, has(id)]).toEqual([id, false]);
      } else if (Array.isArray(expected)) {
        expect(blocks(id.slice('program-'.length))).toEqual(expected);
      } else {
        const shown = id.startsWith('field-') ? typed(id.slice('field-'.length)) : text(id);
        expect([id, shown]).toEqual([
          id,
          expected instanceof RegExp ? expect.stringMatching(expected) : expected,
        ]);
      }
      if (id.startsWith('error-') && expected) {
        expect(has(/^(result|program)-/)).toBe(false);
      }
    }
  });
}
