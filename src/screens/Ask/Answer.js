/** @import { Place } from '../../services/contract/places.js' */
/** @import { Plan, Slot } from '../../services/contract/plans.js' */
/** @import { Turn } from '../../services/questions/useConversation' */
/** @import { Answer as Answered, Row, Subject } from '../../services/weather/questions/answer.js' */
/** @import { Part } from '../../services/weather/questions/spans.js' */
/** @import { WeatherView } from '../../services/weather/types.js' */
/** @import { Pill } from './Pills' */
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Radar from 'lucide-react-native/icons/radar';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/announce';
import { Badge } from '../../components/Badge';
import { SourceBanner } from '../../components/Banner';
import { Chart, CHART_PADDING } from '../../components/Chart/Chart';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space, VERDICT_TONES } from '../../components/theme';
import { usePhoneOffset, usePreferences } from '../../services/account/settings';
import { useAccount } from '../../services/account/useAccount';
import { share } from '../../services/device/share';
import { useSeenBefore } from '../../services/forecast/useSeen';
import { isFresh } from '../../services/weather/age.js';
import { dayName } from '../../services/weather/dayWords.js';
import { datesOf } from '../../services/weather/outlook/days.js';
import { hoursBetween } from '../../services/weather/outlook/hours.js';
import { lowest } from '../../services/weather/outlook/runs.js';
import { VERDICT_NAMES } from '../../services/weather/plans/words.js';
import { answerOf, inUnitOf } from '../../services/weather/questions/answer.js';
import { planAsked } from '../../services/weather/questions/goingOut.js';
import { signed } from '../../services/weather/shareText.js';
import { localTimeMark } from '../../services/weather/spanWords.js';
import { formatMoment, HOUR } from '../../services/weather/time.js';
import { useNavigator } from '../routes';
import { Pills } from './Pills';

/** @typedef {{ turn: Turn, parts: Part[], plan?: Plan, labels: Record<'Topic' | 'Place' | 'Time', string> }} Asked */

const LEADS = { yes: 'Yes.', no: 'No.', maybe: 'Maybe.', unknown: '' };

/** A chart of a shorter time than this also shows so long to each side of it. */
const [SHORT, AROUND] = [6 * HOUR, 3 * HOUR];

/** @param {{ lead?: string, text: string }} props */
export function Said({ lead, text }) {
  useAnnouncement([lead, text].filter(Boolean).join(' '));
  return (
    <Text role="status" testID="said" style={styles.said}>
      {Boolean(lead) && <Text variant="strong">{`${lead} `}</Text>}
      {text}
    </Text>
  );
}

/** @param {{ chart: NonNullable<Answered['chart']>, title: string, view: WeatherView }} props */
function AnswerChart({ chart: { measure, start, end }, title, view }) {
  const { outlook } = view;
  const margin = end - Math.max(start, outlook.now) < SHORT ? AROUND : 0;
  const hours = useMemo(
    () => hoursBetween(outlook, Math.max(outlook.now, start - margin), end + margin),
    [outlook, start, end, margin],
  );
  return (
    <View style={styles.chart}>
      <Chart
        title={margin ? 'Around that time' : title}
        hours={hours}
        view={view}
        measure={measure}
        marked={margin ? { start, end } : undefined}
      />
    </View>
  );
}

/** @param {{ row: Row, onPress?: () => void }} props */
function AnswerRow({ row: { title, text, level }, onPress }) {
  const Frame = onPress ? Tap : View;
  return (
    <View role="listitem" style={styles.ruled}>
      <Frame onPress={onPress} style={styles.row}>
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="muted">
            {text}
          </Text>
        </View>
        {level && <Badge label={VERDICT_NAMES[level]} tone={VERDICT_TONES[level]} />}
      </Frame>
    </View>
  );
}

/** @param {Asked & { subjects: Subject[], place?: Place, remarks?: string[] }} props `place` is the one saved place that it is about. */
export function Answer({ turn, parts, plan, labels, subjects, place, remarks = [] }) {
  const { query } = turn;
  const navigation = useNavigator();
  const preferences = usePreferences();
  const hasRadar = useAccount()?.hasRadar;
  const seen = useSeenBefore(place);
  const {
    so,
    text,
    note,
    rows = [],
    chart,
    slot,
    warnings = [],
  } = answerOf(
    query,
    subjects.map((each) => ({ ...each, seen })),
    { preferences, plan },
  );
  const { outlook } = lowest(subjects, (each) => each.outlook.fetchedAt) ?? subjects[0];
  const { now, zone, fetchedAt } = outlook;
  const view = { outlook, preferences: inUnitOf(preferences, query) };
  const lead = so && LEADS[so];
  const notes = [
    note,
    ...remarks,
    localTimeMark(zone, { now, ownOffset: usePhoneOffset() }) && 'Times are local.',
    subjects.some(({ cover }) => cover === 'unsaved') &&
      query.topic !== 'warning' &&
      query.topic !== 'cyclone' &&
      'Official warnings are read only for saved places.',
    !isFresh(outlook, now) && `Forecast from ${formatMoment(fetchedAt, now, zone, preferences.hour12)}.`,
    turn.isByModel && 'Gemini read this question.',
  ].filter(Boolean);

  const makePlan = (/** @type {Slot | undefined} */ at) =>
    navigation.navigate('Plan', { placeId: place?.id, ...planAsked(query, parts, zone, at) });
  const openForm = useEffectEvent(() => query.form === 'plan' && place && makePlan(undefined));
  useEffect(() => void openForm(), []);

  const dates = [...new Set(parts.map(({ date }) => date))].filter((date) => datesOf(outlook).includes(date));
  const [date] = dates;
  const lines = [
    `${labels.Topic}: ${labels.Place}, ${labels.Time}`,
    [lead, text].filter(Boolean).join(' '),
    ...warnings,
    ...rows.map((row) => `${row.title}: ${row.text}`),
    note ?? '',
  ];
  /** @type {(Pill | false | undefined)[]} */
  const steps = [
    place &&
      !plan &&
      (slot || query.form === 'plan') && {
        name: 'Make it a plan',
        icon: CalendarPlus,
        onPress: () => makePlan(query.form === 'plan' ? undefined : slot),
      },
    place &&
      hasRadar &&
      ['rain', 'wet', 'dry', 'snow', 'thunder', 'umbrella'].includes(query.topic) &&
      Number(parts[0]?.start) < now + HOUR && {
        name: 'See radar',
        icon: Radar,
        onPress: () => navigation.navigate('Radar', { placeId: place.id }),
      },
    place &&
      dates.length === 1 && {
        name: `Open ${dayName(date, outlook).replace('Today', 'today')}`,
        icon: Calendar,
        onPress: () => navigation.navigate('Day', { date, placeId: place.id }),
      },
    place &&
      dates.length === 0 && {
        name: 'See the days',
        icon: Calendar,
        onPress: () => navigation.navigate('Day', { placeId: place.id }),
      },
    dates.length > 0 && { name: 'Share', icon: Share, onPress: () => share(signed(lines, view)) },
  ];

  /** @param {Row} row */
  function opening({ slot: at, date: day, placeId = place?.id }) {
    if (at && place && !plan) return () => makePlan(at);
    return placeId && (day ?? at)
      ? () => navigation.navigate('Day', { date: day ?? at?.date, placeId })
      : undefined;
  }

  return (
    <>
      {!place && <SourceBanner sources={subjects.map((each) => each.outlook.source)} />}
      <Said lead={lead} text={text} />
      {warnings.map((warning) => (
        <Text key={warning} variant="label" tone="alarm">
          Official: {warning}
        </Text>
      ))}
      {chart && <AnswerChart chart={chart} title={labels.Time} view={view} />}
      {rows.length > 0 && (
        <View role="list">
          {rows.map((row) => (
            <AnswerRow key={row.title + row.placeId} row={row} onPress={opening(row)} />
          ))}
        </View>
      )}
      {notes.length > 0 && (
        <Text variant="caption" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
      <Pills label="Next" choices={steps.flatMap((step) => step || [])} />
    </>
  );
}

const styles = StyleSheet.create({
  said: { marginVertical: 4 },
  chart: { marginHorizontal: CHART_PADDING - space.gutter },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 6,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
