// What is watched for each place, and by whom.
/** @import { Place } from '../../services/contract/places.js' */
/** @import { AlertReader } from '../../services/weather/alerts/words.js' */
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { useAccount } from '../../services/account/useAccount';
import { useChecks } from '../../services/alerts/checks';
import { useWarnings } from '../../services/forecast/useWarnings';
import { formatMoment, zoneOfOffset } from '../../services/weather/time.js';
import { namesOf } from '../Outages';

/**
 * One line for all the places that have the same label.
 * @param {Place[]} places
 * @param {(place: Place) => string} labelOf
 */
const linesOf = (places, labelOf) =>
  [...new Set(places.map(labelOf))].map(
    (label) => `${namesOf(places.filter((place) => labelOf(place) === label))}: ${label}.`,
  );

/** @param {{ title: string, lines: string[], note: string }} props */
const CoverCard = ({ title, lines, note }) => (
  <Card style={styles.card} testID={title}>
    <Text role="heading" aria-level={2} variant="label" tone="muted">
      {title}
    </Text>
    {lines.map((line) => (
      <Text key={line} variant="small">
        {line}
      </Text>
    ))}
    <Text variant="caption" tone="muted">
      {note}
    </Text>
  </Card>
);

/** @param {{ places: Place[] }} props */
export function OfficialCover({ places }) {
  const { knownOf } = useWarnings();
  const hasWarnings = useAccount()?.hasWarnings;

  /** @param {Place} place */
  function labelOf(place) {
    const cover = knownOf(place)?.cover;
    if (cover === null) return 'not covered, so this app cannot show its official warnings';
    return cover && cover.status !== 'starting' ? cover.agency : 'not checked yet';
  }
  return (
    <CoverCard
      title="Official warnings"
      lines={
        hasWarnings ? linesOf(places, labelOf) : ['This app does not get official warnings for your places.']
      }
      note="Warnings for the water, such as a gale at sea or in a harbour, are not covered. A push can be late or fail to arrive. It is no substitute for your government’s own alerts, so keep those on."
    />
  );
}

/** @param {{ places: Place[], reader: AlertReader }} props */
export function ForecastCover({ places, reader: { now, ownOffset, hour12 } }) {
  const { checks } = useChecks();

  /** @param {Place} place */
  function labelOf({ id }) {
    const check = checks.find(({ place }) => place.id === id);
    if (!check) return 'alerts off, by the bell in Places';
    if (check.checkedAt === null) return 'not checked yet';
    return `last checked at ${formatMoment(check.checkedAt, now, zoneOfOffset(ownOffset), hour12)}`;
  }
  return (
    <CoverCard
      title="Forecast alerts"
      lines={linesOf(places, labelOf)}
      note="We look 6 hours ahead for thunderstorms, hail, freezing rain, damaging wind, heavy rain or snow, and dangerous heat or cold. These are not official warnings."
    />
  );
}

const styles = StyleSheet.create({ card: { gap: 6, backgroundColor: colors.surface } });
