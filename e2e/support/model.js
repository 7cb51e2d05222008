/** A reply that the schema allows, with every choice left to `random`. It knows nothing but the schema. */
export function anyReply(schema, random) {
  if (schema.enum) return random.pick(schema.enum);
  if (schema.type === 'integer') return Math.floor(random.between(schema.minimum, schema.maximum + 1));
  const share = random.pick([0, 0.2, 1]);
  const chosen = Object.entries(schema.properties).filter(
    ([name]) => schema.required?.includes(name) || random() < share,
  );
  return Object.fromEntries(chosen.map(([name, property]) => [name, anyReply(property, random)]));
}

/** A finished `generateContent` reply with this text. */
export const modelReply = (text) => ({
  candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason: 'STOP' }],
});

/** The request of a call to the stand-in, as the model sees it. */
export function questionIn(call) {
  const { contents, generationConfig } = JSON.parse(call.body);
  return { facts: JSON.parse(contents[0].parts[0].text), schema: generationConfig.responseJsonSchema };
}

/**
 * Stands in for a model that gives what is required and the statements named here, each with its last wording and
 * its first advice.
 */
export const modelChoosing =
  (...ids) =>
  (call) => {
    const { properties, required } = questionIn(call).schema;
    const choices = [...new Set([...ids, ...required])]
      .filter((id) => properties[id])
      .map((id, index) => {
        const { wording, advice } = properties[id].properties;
        const firstAdvice = advice.enum.find((each) => each !== 'none') ?? 'none';
        return [id, { position: index + 1, wording: wording.enum.at(-1), advice: firstAdvice }];
      });
    return { body: modelReply(JSON.stringify(Object.fromEntries(choices))) };
  };
