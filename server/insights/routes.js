/** @import { Api, Context } from '../context.js' */
/** @import { Forecasts } from '../forecast/forecasts.js' */
/** @import { Places } from '../places/places.js' */
/** @import { createInsights } from './insights.js' */
import { revisionQuery } from '../../src/services/contract/forecast.js';
import { insightParams, insightReplySchema } from '../../src/services/contract/insights.js';
import { factsOf } from '../../src/services/weather/insights/facts.js';
import { forScreen } from '../forecast/forecasts.js';

/**
 * @param {Api} api
 * @param {{ context: Context, places: Places, forecasts: Forecasts, insights: ReturnType<typeof createInsights> }} services
 */
export function addInsightRoutes(api, { context, places, forecasts, insights }) {
  api.post(
    '/places/:id/insights/:kind',
    { schema: { params: insightParams, querystring: revisionQuery, response: { 200: insightReplySchema } } },
    async (request) => {
      const { userId, payer, params, query } = request;
      const place = await places.find(request, params.id, query.revision);
      const snapshot = await forecasts.snapshot(place, forScreen(payer));
      return insights({
        userId,
        payer,
        placeId: place.id,
        facts: factsOf(params.kind, snapshot, context.clock()),
      });
    },
  );
}
