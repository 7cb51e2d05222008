/** @import { Api, Context } from '../context.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Places } from '../places/places.js' */
/** @import { Insights } from './insights.js' */
/** @import { Radar } from '../radar/radar.js' */
import { insightParams, insightQuery, insightReplySchema } from '../../src/services/contract/insights.js';
import { questionSchema, readingSchema } from '../../src/services/contract/questions.js';
import { outlookOf } from '../../src/services/weather/outlook/outlook.js';
import { offerOf } from '../../src/services/weather/statements/offer.js';
import { localDate } from '../../src/services/weather/time.js';
import { forScreen } from '../forecast/forecasts.js';
import { seriesIfAny } from '../radar/radar.js';

/**
 * @param {Api} api
 * @param {{ context: Context, places: Places, forecasts: Forecasts, insights: Insights, radar: Radar | null,
 *   plans: import('../plans/plans.js').Plans, warnings: import('../warnings/warnings.js').Warnings }} services
 */
export function addInsightRoutes(api, { context, places, forecasts, insights, radar, plans, warnings }) {
  api.post(
    '/questions',
    { schema: { body: questionSchema, response: { 200: readingSchema } } },
    async ({ userId, payer, body }) => ({ query: await insights.read({ userId, payer, text: body.text }) }),
  );

  api.post(
    '/places/:id/insights/:kind',
    { schema: { params: insightParams, querystring: insightQuery, response: { 200: insightReplySchema } } },
    async (request) => {
      const { userId, payer, params, query } = request;
      const place = await places.find(request, params.id, query.revision);
      const snapshot = await forecasts.snapshot(place, forScreen(payer));
      const [series, official, plansOf] = await Promise.all([
        query.radar ? seriesIfAny(radar, place, payer) : null,
        warnings.atPlace(place.id),
        plans.activeOf([userId]),
      ]);
      const now = context.clock();
      const date = query.date ?? localDate(now, snapshot.zone);
      const offer = offerOf(params.kind, outlookOf(snapshot, now, series, official), {
        date,
        plans: plansOf(userId).filter(({ placeId }) => placeId === place.id),
      });
      return insights.forScreen({ userId, payer, offer, regenerate: query.regenerate });
    },
  );
}
