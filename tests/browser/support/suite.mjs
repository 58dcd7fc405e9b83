import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launch } from './browser.mjs';

let browser;
before(async () => (browser = await launch()));
after(() => browser.close());

/** A test on a fresh install, offline unless `options` say otherwise. Any error or request fails it. */
export function appTest(name, options, run) {
  test(name, async () => {
    const app = await browser.open(options);
    try {
      await run(app);
      assert.deepEqual(app.problems, []);
    } finally {
      await app.close();
    }
  });
}
