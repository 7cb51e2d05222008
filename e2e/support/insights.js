import { eq } from 'drizzle-orm';
import { allowances } from '../../server/schema/allowances.js';
import { constructedReply } from './forecasts.js';
import { modelChoosing, modelReply } from './model.js';
import { startServer } from './server.js';

export const NOON = '2027-05-12T12:00Z';

/** The stand-in's answer for a model that replies with this text. */
export const modelSays = (text) => ({ body: modelReply(text) });

/** Options of a constructed forecast, read at noon, in which it rains from 15:00 to 17:00. */
export const RAIN_AT_THREE = {
  slots: (minutes) => (minutes > 180 && minutes <= 300 ? 0.5 : 0),
  hourly: ({ hour, day }) =>
    !day && (hour === 16 || hour === 17)
      ? { precipitation: 2, precipitation_probability: 90, weather_code: 61 }
      : {},
};

/** Likewise, with a high storm risk at 16:00. */
export const STORM_AT_FOUR = {
  hourly: ({ hour, day }) => (!day && hour === 16 ? { cape: 2500, lifted_index: -4 } : {}),
};

/** A server with a subscriber, a place, fair weather and a model that chooses what is required. */
export async function startWithPlace(t, options = {}) {
  const server = await startServer(t, { gemini: true, now: NOON, ...options });
  const user = await server.signIn();
  const place = await user.addPlace();
  const setWeather = (weather) =>
    server.standIn.set('forecast', () => ({ body: constructedReply({ now: server.clock(), ...weather }) }));
  setWeather({});
  server.standIn.set('gemini', modelChoosing());
  return {
    ...server,
    user,
    place,
    setWeather,
    ask: async (kind = 'briefing', { id } = place, call = user.call) =>
      (await call('POST', `/v1/places/${id}/insights/${kind}`)).body,
    modelCalls: () => server.standIn.calls('gemini').length,
  };
}

/** The day's count of insights of the one subscription that has any. */
export const quotaOf = async (db) =>
  (await db.select().from(allowances).where(eq(allowances.name, 'insights')))[0];

/** Sets how many insights a subscriber has used in the day that ends then. */
export async function setQuota({ db, services }, user, used, resetsAt = Date.parse('2027-05-13T00:00Z')) {
  const { payer } = await services.entitlements.subscribers.load(user.account.id);
  const set = { used, resetsAt: new Date(resetsAt), keepUntil: new Date(resetsAt) };
  await db
    .insert(allowances)
    .values({ payer, name: 'insights', ...set })
    .onConflictDoUpdate({ target: [allowances.payer, allowances.name], set });
}
