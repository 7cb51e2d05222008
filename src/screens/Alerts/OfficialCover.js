/** @import { Place } from '../../services/contract/places.js' */
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { useAccount } from '../../services/account/useAccount';
import { useWarnings } from '../../services/forecast/useWarnings';
import { listed } from '../../services/weather/dayWords.js';

/** @param {Place[]} places */
const namesOf = (places) => listed(places.map(({ name }) => name));

/**
 * Says so where a lack of warnings may only be a lack of word.
 * @param {{ places: Place[] }} props
 */
export function UncheckedBanner({ places }) {
  const { knownOf, error } = useWarnings();
  const unchecked = places.filter((place) => {
    const cover = knownOf(place)?.cover;
    return cover !== null && (error || cover?.status === 'failing');
  });
  return (
    unchecked.length > 0 && (
      <Banner
        message={`Official warnings for ${namesOf(unchecked)} could not be checked. There may be some that are not shown here.`}
      />
    )
  );
}

/**
 * Which places an agency warns.
 * @param {{ places: Place[] }} props
 */
export function OfficialCover({ places }) {
  const { knownOf } = useWarnings();
  const hasWarnings = useAccount()?.hasWarnings;

  /** @param {Place} place */
  function labelOf(place) {
    const cover = knownOf(place)?.cover;
    if (cover === null) return 'not covered. This app has official warnings only for the US and Canada';
    return cover && cover.status !== 'starting' ? cover.agency : 'not checked yet';
  }
  const lines = hasWarnings
    ? [...new Set(places.map(labelOf))].map(
        (label) => `${namesOf(places.filter((place) => labelOf(place) === label))}: ${label}.`,
      )
    : ['This app does not get official warnings for your places.'];

  return (
    <Card style={styles.card} testID="cover">
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        Official warnings
      </Text>
      {lines.map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
      <Text variant="caption" tone="muted">
        A push can be late or fail to arrive. It is no substitute for your government’s own alerts, so keep
        those on.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, backgroundColor: colors.surface } });
