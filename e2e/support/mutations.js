import fc from 'fast-check';

const UNLIMITED = { points: 1e9, duration: 60 };
export const rateLimits = {
  account: UNLIMITED,
  anonymous: UNLIMITED,
  providerHour: UNLIMITED,
  providerDay: UNLIMITED,
  storeCalls: UNLIMITED,
  reports: UNLIMITED,
};

const oddValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    null,
    0,
    -1,
    90,
    180,
    -180,
    1e308,
    1e-320,
    0.5,
    '',
    '\0',
    '\ud800',
    [],
    {},
    '__proto__',
    'a.b.c',
    '0000-01-01',
    '9999-12-31',
    '9999-12-31T23:59',
    '2027-01-05T14:07',
  ),
);

const pathsOf = (value, path = []) =>
  value && typeof value === 'object'
    ? [
        path,
        ...Object.keys(value)
          .filter((_, index, all) => !Array.isArray(value) || index < 2 || index === all.length - 1)
          .flatMap((key) => pathsOf(value[key], [...path, key])),
      ]
    : [path];

/** A valid document with a few of its parts replaced. */
export const mutationsOf = (valid) =>
  fc
    .array(fc.tuple(fc.constantFrom(...pathsOf(valid)), oddValues), { minLength: 1, maxLength: 3 })
    .map((changes) => {
      const holder = { value: structuredClone(valid) };
      for (const [path, value] of changes) {
        const keys = ['value', ...path];
        const parent = keys.slice(0, -1).reduce((node, key) => node?.[key], holder);
        if (parent && typeof parent === 'object') parent[keys.at(-1)] = structuredClone(value);
      }
      return JSON.stringify(holder.value);
    });
