import assert from 'node:assert/strict';
import { test } from 'node:test';
import { modelSays } from '../../e2e/support/insights.js';
import { needsRecordings, recording, testClock } from '../../e2e/support/server.js';
import { startProviders } from '../../sandbox/providers.js';
import { MINUTE } from '../../src/services/weather/time.js';
import { ProviderError } from '../errors.js';
import { createGemini } from './gemini.js';

const PROMPT = { instructions: 'Be brief.', facts: 'Dry.', schema: { type: 'object' } };

async function startModel(t, reply, timeout) {
  const clock = testClock('2027-05-12');
  const calls = [];
  const providers = await startProviders({
    clock,
    async answer(call) {
      calls.push(call);
      const { body, ...rest } = await reply;
      return { ...rest, body: typeof body === 'string' ? body : JSON.stringify(body) };
    },
  });
  t.after(providers.close);
  const gemini = createGemini(
    { apiKey: 'key', model: 'test-model', baseUrl: providers.geminiUrl, timeout },
    clock,
  );
  return { write: () => gemini.choose(PROMPT), calls, clock, url: providers.geminiUrl };
}

test('sends the prompt with its schema and room for thinking, and returns the text', async (t) => {
  const { write, calls } = await startModel(t, modelSays(' It stays dry.\n'));
  assert.equal(await write(), 'It stays dry.');
  const sent = JSON.parse(calls[0].body);
  assert.equal(sent.systemInstruction.parts[0].text, 'Be brief.');
  assert.equal(sent.contents[0].parts[0].text, 'Dry.');
  assert.equal(sent.generationConfig.maxOutputTokens, 1000);
  assert.deepEqual(
    [sent.generationConfig.responseMimeType, sent.generationConfig.responseJsonSchema],
    ['application/json', PROMPT.schema],
  );
});

for (const [name, expected] of Object.entries({
  success: '4',
  'mock-success-with-thought': 'Mountain View',
  'max-tokens-cut-text': null,
  'max-tokens-no-text': null,
  'blocked-answer-safety': null,
  'mock-blocked-prompt': null,
})) {
  test(`recording ${name} gives ${expected ? 'its text alone' : 'an error'}`, needsRecordings, async (t) => {
    const { write, calls } = await startModel(t, { body: recording(`gemini/${name}.json`) });
    if (expected) assert.equal(await write(), expected);
    else await assert.rejects(write, /blocked, cut off or empty/);
    assert.equal(calls.length, 1);
  });
}

test('after a 429 it makes no call for a while', async (t) => {
  const { write, calls, clock } = await startModel(t, { status: 429, body: {} });
  await assert.rejects(write, /HTTP 429/);
  await assert.rejects(write, /paused/);
  assert.equal(calls.length, 1);
  clock.advance(MINUTE);
  await assert.rejects(write, /HTTP 429/);
  assert.equal(calls.length, 2);
});

test('errors and rubbish are one call and a ProviderError each', async (t) => {
  const bodies = ['', '<html>', 'null', '[]', '{"candidates":7}', '{"candidates":[null]}'];
  const misshapen = [7, [null], [{ text: 7 }]].map((parts) => ({
    candidates: [{ finishReason: 'STOP', content: { parts } }],
  }));
  for (const reply of [
    { status: 503, body: 'secret' },
    ...[...bodies, ...misshapen].map((body) => ({ body })),
  ]) {
    const { write, calls } = await startModel(t, reply);
    await assert.rejects(
      write,
      (error) => error instanceof ProviderError && !error.message.includes('secret'),
    );
    assert.equal(calls.length, 1);
  }
});

test('gives up on a model that hangs', async (t) => {
  const { write } = await startModel(t, new Promise(() => {}), 100);
  await assert.rejects(write, /timed out/);
});

test('the environment cannot redirect it', async (t) => {
  const decoy = await startModel(t, modelSays('decoy'));
  const variables = {
    GOOGLE_GEMINI_BASE_URL: decoy.url,
    GOOGLE_VERTEX_BASE_URL: decoy.url,
    GOOGLE_GENAI_USE_VERTEXAI: 'true',
  };
  Object.assign(process.env, variables);
  t.after(() => Object.keys(variables).forEach((name) => delete process.env[name]));
  const { write } = await startModel(t, modelSays('chosen'));
  assert.equal(await write(), 'chosen');
  assert.equal(decoy.calls.length, 0);
});
