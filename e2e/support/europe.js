// Constructed alerts, shapes and aliases in MeteoAlarm's forms.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '../../src/services/weather/time.js';
import { scratchFolder } from './processes.js';

const LEVELS = {
  green: '1; green; Minor',
  yellow: '2; Yellow; Moderate',
  orange: '3; orange; Severe',
  red: '4; RED; Extreme',
};
const WORDS = [
  {
    language: 'de-DE',
    senderName: 'Wetterdienst',
    description: 'Es gibt Sturm.',
    instruction: 'Bleiben Sie drinnen!',
  },
  {
    language: 'en-GB',
    senderName: 'Weather Service',
    description: 'There is a storm.',
    instruction: 'Stay indoors!',
  },
];

let count = 0;

export const capPolygon = ({ coordinates: [ring] }) => ring.map(([lon, lat]) => `${lat},${lon}`).join(' ');

/** An area by its code, such as "DE001" or "NUTS3/FR101". */
export const coded = (code, rest) => {
  const [value, valueName = 'EMMA_ID'] = code.split('/').reverse();
  return { areaDesc: code, geocode: [{ valueName, value }], ...rest };
};

/** It begins `from` hours after it is sent. `updates` is an earlier alert. */
export function capAlert({
  now,
  colour = 'orange',
  type = '1; Wind',
  areas,
  from = 0,
  hours = 6,
  updates,
  info,
  ...rest
}) {
  const [sent, onset, expires] = [0, from, from + hours].map((after) =>
    new Date(now + after * HOUR).toISOString(),
  );
  const parameter = [
    { valueName: 'awareness_type', value: type },
    { valueName: 'awareness_level', value: LEVELS[colour] },
  ];
  return {
    alert: {
      ...{
        identifier: `constructed.${++count}`,
        status: 'Actual',
        msgType: updates ? 'Update' : 'Alert',
        sent,
      },
      references: updates && `sender@example.org,${updates.alert.identifier},${updates.alert.sent}`,
      info: WORDS.map((words) => ({
        ...words,
        severity: 'Minor',
        onset,
        expires,
        parameter,
        area: areas,
        ...info,
      })),
      ...rest,
    },
  };
}

/** `areas` has a geometry for each code, whose first letters are its country. `aliases` are rows of the table. */
export function areaFilesOf(areas, aliases) {
  const folder = scratchFolder();
  const features = Object.entries(areas).map(([code, geometry]) => ({
    properties: { code, country: code.slice(0, 2), type: 'EMMA_ID' },
    geometry,
  }));
  const files = { shapes: join(folder, 'shapes.json'), aliases: aliases && join(folder, 'aliases.csv') };
  writeFileSync(files.shapes, JSON.stringify({ type: 'FeatureCollection', features }));
  if (aliases)
    writeFileSync(files.aliases, ['\ufeff"CODE","ALIAS_CODE","ALIAS_TYPE"', ...aliases, ''].join('\r\n'));
  return files;
}
