import { perPoint } from '../../sandbox/providers.js';
import { constructedReply, during } from './forecasts.js';
import { DENVER, startServer } from './server.js';

export const NOON = '2027-01-05T12:00Z';
export const GALE = { wind_gusts_10m: 95 };
export const THUNDER = { weather_code: 95, precipitation: 6, precipitation_probability: 90 };

/** A gale from 15:00 to 17:00. */
export const AFTERNOON_GALE = during(15, 17, GALE);

/**
 * A server that pushes, with a provider whose hours the test sets and whose slots follow them.
 * `hourly` gets `{hour, day, lat}`, with days counted from the start's.
 */
export async function startPushServer(t, { now = NOON, hourly, timezone, days = 5, ...options } = {}) {
  const server = await startServer(t, { now, push: true, ...options });
  const { standIn, fcm } = server;

  function forecastIs(hours) {
    standIn.set('forecast', ({ query }) =>
      perPoint(query, ({ lat }) => {
        const reply = constructedReply({
          now,
          timezone,
          days,
          hourly: (stamp) => hours?.({ ...stamp, lat }),
        });
        const { current: _old, minutely_15: _slots, ...rest } = reply;
        return rest;
      }),
    );
  }
  if (!options.beside) forecastIs(hourly);

  /** A subscriber with a phone that allows pushes. Briefings are off unless `account` says otherwise. */
  async function subscriber({ subject = 'ada', places = [DENVER], account, device } = {}) {
    const user = await server.signIn({ subject });
    await user.call('PATCH', '/v1/account', { morningTime: null, eveningTime: null, ...account });
    const saved = [];
    for (const place of places) saved.push(await user.addPlace(place));
    const pushToken = device === null ? null : await user.allowPush(device);
    return {
      ...user,
      places: saved,
      pushToken,
      inbox: async () => (await user.call('GET', '/v1/alerts')).body.alerts,
    };
  }

  /** What FCM has accepted, with plain spaces. */
  const pushes = () =>
    fcm.accepted.map(({ at, message }) => ({
      ...message,
      time: new Date(at).toISOString().slice(5, 16),
      title: message.notification.title,
      body: message.notification.body.replaceAll('\u00a0', ' '),
    }));

  return { ...server, forecastIs, subscriber, pushes };
}

/** As in production, where nothing stands beside live weather. */
export const LIVE = { weather: { sourceAt: () => 'live' } };
