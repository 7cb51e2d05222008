import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { launch } from '../support/processes.js';
import { FAULTS } from './faults.js';

const STORY = join(import.meta.dirname, 'story.js');
const TEST_POSTGRES = process.env.TEST_POSTGRES;
const SEED = '1';
const HOOK = `import { register } from 'node:module'; register('${import.meta.resolve('./faults.js')}');`;

describe(
  'over a week of changing weather, warnings, places, switches and outages',
  { concurrency: 2 },
  () => {
    test('all that is owed is delivered in time, and nothing twice', async () => {
      const { code, output } = await launch([STORY, SEED], { env: { TEST_POSTGRES } });
      assert.equal(code, 0, output());
      const { hazards, warnings } = JSON.parse(output());
      assert.ok(hazards > 50 && warnings > 50, output());
    });

    for (const name of Object.keys(FAULTS)) {
      test(`the story fails if ${name}`, async () => {
        const args = ['--import', `data:text/javascript,${HOOK}`, STORY, SEED];
        const { output } = await launch(args, { env: { TEST_POSTGRES, FAULT: name } });
        assert.match(output(), /\w+ was not told of /);
      });
    }
  },
);
