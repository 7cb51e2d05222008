/** @import { Alert } from '../../services/contract/alerts.js' */
/** @import { AlertReader } from '../../services/weather/alerts/words.js' */
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { isInForce } from '../../services/weather/alerts/hazards.js';
import { describeHazard, headlineOf } from '../../services/weather/alerts/words.js';
import { formatClock, formatDate, localDate, zoneOfOffset } from '../../services/weather/time.js';

const LOOKS = {
  thunderstorm: { Icon: CloudLightning, color: colors.sun },
  hail: { Icon: CloudHail, color: colors.sun },
  freezing_rain: { Icon: ThermometerSnowflake, color: colors.ice },
  damaging_wind: { Icon: Wind, color: colors.alarm },
};

const OUTCOMES = {
  dropped: 'no longer forecast',
  renewed: 'see the newer alert',
  left: 'you have moved away',
};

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
  const { hazard, outcome } = alert;
  const { Icon, color } = LOOKS[hazard.type];
  const hasRoomForIcon = useFontScale() < 1.5;
  const isOver = !isInForce(alert, reader.now);
  const status = isOver ? ((outcome && OUTCOMES[outcome]) ?? 'ended') : 'from the forecast';
  return (
    <View role="listitem">
      <Tap onPress={onPress} style={styles.card}>
        {hasRoomForIcon && <Icon size={24} color={color} strokeWidth={1.8} />}
        <View style={styles.words}>
          <View style={styles.top}>
            <Text variant="strong" style={styles.headline}>
              {headlineOf(hazard)}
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
            {describeHazard(hazard, reader, isOver)}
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
