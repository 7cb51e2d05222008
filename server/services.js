/** @import { Context } from './context.js' */
import { createAccounts } from './account/accounts.js';
import { createIdentity } from './account/identity.js';
import { createRevocations } from './account/revocations.js';
import { createSessions } from './account/sessions.js';
import { createAlertChecks } from './alerts/checks.js';
import { createRainChecks } from './alerts/rainChecks.js';
import { checkSoon } from './alerts/checkedCells.js';
import { createSpending } from './allowances.js';
import { createEntitlements } from './billing/entitlements.js';
import { createPurchases } from './billing/purchases.js';
import { createStoreChecks } from './billing/storeChecks.js';
import { createBriefings } from './briefings/briefings.js';
import { createSchedule } from './briefings/schedule.js';
import { createBriefingWording } from './briefings/wording.js';
import { cellOf } from './forecast/cells.js';
import { createForecasts } from './forecast/forecasts.js';
import { createInsights } from './insights/insights.js';
import { createDevices } from './notices/devices.js';
import { createSender } from './notices/sender.js';
import { createJobCalls } from './paidCalls.js';
import { createPlaces } from './places/places.js';
import { createSearch } from './places/search.js';
import { createPlanChecks } from './plans/checks.js';
import { createPlans, keepPlansThroughMove } from './plans/plans.js';
import { createAppStore } from './providers/appStore.js';
import { createCalmCheck } from './providers/calmCheck.js';
import { createFcm } from './providers/fcm.js';
import { createHeights } from './providers/heights.js';
import { createOpenMeteo } from './providers/openMeteo.js';
import { createPlay } from './providers/play.js';
import { createAgencies } from './providers/warnings/index.js';
import { createRadar } from './radar/radar.js';
import { RATE_LIMITS } from './rateLimits.js';
import { createUserLock } from './userLock.js';
import { createTelling } from './warnings/telling.js';
import { createWarnings } from './warnings/warnings.js';

/**
 * @typedef {object} ServiceOptions
 * @property {import('./database.js').OpenDatabase} database
 * @property {Context['clock']} clock
 * @property {Context['log']} log
 * @property {import('./providers/settings.js').WeatherSettings} weather
 * @property {import('./providers/apple.js').AppleSettings} apple
 * @property {import('./providers/play.js').AndroidSettings | null} [android]
 * @property {import('./providers/gemini.js').GeminiSettings | null} gemini
 * @property {import('./providers/fcm.js').FcmSettings | null} push
 * @property {import('./providers/radar.js').RadarSettings | null} radar
 * @property {import('./providers/warnings/index.js').WarningSettings | null} [warnings]
 * @property {Context['rateLimits']} [rateLimits]
 */

/** @typedef {ReturnType<typeof createServices>} Services */

/**
 * Builds everything once, for the HTTP app and the worker alike. It calls no provider and starts no timer.
 * @param {ServiceOptions} options
 */
export function createServices(options) {
  const {
    database,
    clock,
    log,
    weather,
    apple,
    android = null,
    gemini,
    push,
    rateLimits = RATE_LIMITS,
  } = options;
  const { db } = database;
  /** @type {Context} */
  const context = { db, withUser: createUserLock(db), clock, log, rateLimits };

  const stores = {
    apple: createAppStore(apple, clock),
    google: android ? createPlay(android, clock) : undefined,
  };
  const checks = createStoreChecks(context, stores);
  const entitlements = createEntitlements(context, checks, apple.store.recheckAfter);
  const identity = createIdentity(context, apple, android);
  const sessions = createSessions(context);
  const revocations = createRevocations(context, identity);

  const weatherParts = {
    settings: weather,
    openMeteo: createOpenMeteo(weather, clock),
    // Keeps one subscriber from draining the paid weather plan.
    spend: createSpending(
      context,
      { 'weather hour': rateLimits.providerHour, 'weather day': rateLimits.providerDay },
      'Too many new places were asked for. Try again later.',
    ),
    callForJob: createJobCalls(context, 'weather for jobs', rateLimits.providerJobs),
  };

  const forecasts = createForecasts(context, weatherParts);
  const insights = createInsights(context, gemini);
  const fcm = push && createFcm(push, clock);
  const radar = options.radar ? createRadar(context, options.radar, apple.tokenEncryptionKey) : null;
  const agencies = options.warnings ? createAgencies(options.warnings, clock) : [];
  const warnings = createWarnings(context, {
    agencies,
    areaFiles: options.warnings?.areaFiles,
    sourceAt: weather.sourceAt,
    heightAt: createHeights(weather, weatherParts.openMeteo),
    callForJob: weatherParts.callForJob,
    onSurveyed: /** @returns {Promise<unknown>} */ (placeIds) => telling.places(placeIds),
  });
  const telling = createTelling(context, warnings);
  const plans = createPlans(context);
  const schedule = createSchedule(clock);

  return {
    context,
    database,
    stores,
    checks,
    entitlements,
    identity,
    sessions,
    revocations,
    accounts: createAccounts(context, {
      identity,
      sessions,
      entitlements,
      revocations,
      features: {
        hasModel: insights.hasModel,
        hasPush: fcm !== null,
        hasRadar: radar !== null,
        hasWarnings: agencies.length > 0,
      },
      onChange: schedule.follow,
    }),
    purchases: createPurchases(context, { stores, checks, entitlements }),
    places: createPlaces(context, {
      checkSoon: (tx, place) => checkSoon(tx, cellOf(place).key, clock()),
      beforeMove: (tx, place, timezone) => keepPlansThroughMove(tx, place, timezone, clock()),
    }),
    plans,
    planChecks: createPlanChecks(context, { forecasts, warnings }),
    warnings,
    telling,
    search: createSearch(context, weatherParts),
    forecasts,
    insights,
    radar,
    devices: createDevices(context, { fcm, onSaved: schedule.begin }),
    alertChecks: createAlertChecks(context, {
      forecasts,
      callForJob: weatherParts.callForJob,
      isCalm: createCalmCheck(weather, weatherParts.openMeteo, clock),
    }),
    // Without FCM the inbox still fills, but there is nothing to send and no push to prepare.
    sender:
      fcm &&
      createSender(context, { fcm, wordBriefings: createBriefingWording({ forecasts, plans, warnings }) }),
    briefings: fcm && createBriefings(context, { forecasts, plans, warnings, insights }),
    rainChecks: fcm && createRainChecks(context, { forecasts, radar }),

    async close() {
      await radar?.close();
      await database.close();
    },
  };
}
