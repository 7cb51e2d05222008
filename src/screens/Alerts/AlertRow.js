/** @import { Alert } from '../../services/contract/alerts.js' */
/** @import { AlertReader } from '../../services/weather/alerts/words.js' */
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { isInForce } from '../../services/weather/alerts/hazards.js';
import { formatClock, formatDate, localDate, zoneOfOffset } from '../../services/weather/time.js';
import { lookOf } from './entries';

/**
 * When it came, by the reader's own clock.
 * @param {number} time
 * @param {AlertReader} reader
 */
function formatArrival(time, { now, ownOffset, hour12 }) {
  const zone = zoneOfOffset(ownOffset);
  const date = localDate(time, zone);
  return date === localDate(now, zone) ? formatClock(time, zone, hour12) : formatDate(date, 'short');
}

/** @param {{ alert: Alert, reader: AlertReader, isUnread: boolean, onPress: () => void }} props */
export function AlertRow({ alert, reader, isUnread, onPress }) {
  const hasRoomForIcon = useFontScale() < 1.5;
  const look = lookOf(alert, reader);
  if (!look) return null;
  const { Icon, color, headline, status, detail } = look;
  const isOver = !isInForce(alert, reader.now);
  return (
    <View role="listitem">
      <Tap onPress={onPress} style={styles.card}>
        {hasRoomForIcon && <Icon size={24} color={color} strokeWidth={1.8} />}
        <View style={styles.words}>
          <View style={styles.top}>
            <Text variant="strong" style={styles.headline}>
              {headline}
            </Text>
            <View style={styles.arrival}>
              <Text variant="caption" tone="muted">
                {formatArrival(alert.createdAt, reader)}
              </Text>
              {isUnread && <View role="img" aria-label="Unread" style={styles.dot} />}
            </View>
          </View>
          <Text variant="caption" tone="muted">
            {alert.placeName} · {status}
          </Text>
          <Text variant="small" tone={isOver ? 'muted' : 'text'} style={styles.detail}>
            {detail}
          </Text>
        </View>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    padding: space.gutter,
    borderRadius: space.radius,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  headline: { flexGrow: 1 },
  arrival: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.water },
  detail: { marginTop: 4 },
});
