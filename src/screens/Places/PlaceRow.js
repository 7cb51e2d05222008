/** @import { ViewStyle } from 'react-native' */
/** @import { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable' */
/** @import { PlaceGlance } from '../../services/contract/forecast.js' */
/** @import { Place } from '../../services/contract/places.js' */
/** @import { Preferences } from '../../services/weather/types.js' */
import { LinearGradient } from 'expo-linear-gradient';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '../../components/Button';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, skyGradient, space } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { WeatherIcon } from '../../components/WeatherIcon';
import { usePhoneOffset } from '../../services/account/settings';
import { useIsPending } from '../../services/changes';
import { removalOf, switchAlerts } from '../../services/places/changes';
import { useIsHere } from '../../services/places/devicePlace';
import { describeSaved, nameOf } from '../../services/places/labels';
import { hasAlertsOn } from '../../services/places/usePlaces';
import { conditionNamed, CONDITIONS, groupOf } from '../../services/weather/conditions.js';
import { formatPlaceClock } from '../../services/weather/time.js';
import { formatTemp } from '../../services/weather/units.js';

const SWIPE_TO_DELETE = 110;
const ACROSS = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** A browser would scroll the list instead of dragging the row. */
const HOLD_TOUCH = /** @type {ViewStyle} */ ({ touchAction: 'none' });

const SwipeHint = () => (
  <View style={styles.hint}>
    <Trash size={24} color={colors.text} />
  </View>
);

/** @param {{ place: Place, name: string }} props */
function AlertSwitch({ place, name }) {
  const isOn = hasAlertsOn(place);
  return (
    <Tap
      role="switch"
      aria-label={`Alerts for ${name}`}
      aria-checked={isOn}
      onPress={() => switchAlerts(place, !isOn)}
      style={styles.bell}
    >
      {isOn ? (
        <Bell size={20} color={colors.text} fill={colors.text} />
      ) : (
        <BellOff size={20} color={colors.muted} />
      )}
    </Tap>
  );
}

/**
 * @param {object} props
 * @param {Place} props.place
 * @param {Place[]} props.places
 * @param {Pick<PlaceGlance, 'zone' | 'glance'> | undefined} props.weather
 * @param {number} props.now
 * @param {Preferences} props.preferences
 * @param {boolean} props.isEditing Shows the buttons that do what the gestures do.
 * @param {boolean} props.hasBriefings
 * @param {() => void} props.onOpen
 * @param {() => void} props.onDrag
 * @param {() => Promise<boolean>} props.onDelete
 * @param {(() => void) | null} props.onMoveUp
 * @param {(() => void) | null} props.onMoveDown
 */
export function PlaceRow({
  place,
  places,
  weather,
  now,
  preferences,
  isEditing,
  hasBriefings,
  onOpen,
  onDrag,
  onDelete,
  onMoveUp,
  onMoveDown,
}) {
  const swipeable = useRef(/** @type {SwipeableMethods | null} */ (null));
  const fontScale = useFontScale();
  const glance = weather?.glance;
  const condition = conditionNamed(glance?.condition ?? null);
  const isHere = useIsHere(place);
  const isLeaving = useIsPending(removalOf(place));
  const phoneOffset = usePhoneOffset();
  const name = nameOf(place, isHere);
  const where = describeSaved(place, places, isHere, preferences);
  const clock = weather && formatPlaceClock(now, weather.zone, phoneOffset, preferences.hour12);
  const temp = formatTemp(glance?.temp ?? null, preferences);

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.container}
      renderRightActions={SwipeHint}
      rightThreshold={SWIPE_TO_DELETE}
      onSwipeableWillOpen={() => onDelete().then((isGone) => isGone || swipeable.current?.close())}
    >
      <LinearGradient
        colors={
          glance
            ? skyGradient(groupOf(condition), glance.isDay, glance.band)
            : [colors.surface, colors.surface]
        }
        {...ACROSS}
        style={styles.card}
      >
        <View style={styles.row}>
          <View
            onTouchStart={onDrag}
            onPointerDown={onDrag}
            testID={`drag ${name}`}
            style={[styles.handle, HOLD_TOUCH]}
          >
            <GripVertical size={18} color={colors.muted} />
          </View>
          <Tap onPress={onOpen} disabled={isLeaving} style={styles.body}>
            <View style={[styles.words, { flexBasis: 110 * fontScale }]}>
              <Text variant="heading">{name}</Text>
              <Text variant="caption" tone="muted">
                {isLeaving ? 'Deleting…' : [where, clock].filter(Boolean).join(' · ') || ' '}
              </Text>
              {hasBriefings && <Text variant="label">Your briefings</Text>}
            </View>
            <View style={styles.weather}>
              {glance && condition && (
                <View role="img" aria-label={CONDITIONS[condition].label}>
                  <WeatherIcon condition={condition} isDay={glance.isDay} size={26} />
                </View>
              )}
              <Text variant="figure" style={styles.temp}>
                {temp}
              </Text>
            </View>
          </Tap>
          <AlertSwitch place={place} name={name} />
        </View>
        {isEditing && (
          <View style={styles.tools}>
            <IconButton
              icon={ArrowUp}
              label={`Move ${name} up`}
              disabled={!onMoveUp}
              onPress={() => onMoveUp?.()}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move ${name} down`}
              disabled={!onMoveDown}
              onPress={() => onMoveDown?.()}
            />
            <IconButton icon={Trash} label={`Delete ${name}`} color={colors.alarm} onPress={onDelete} />
          </View>
        )}
      </LinearGradient>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: space.gutter, marginBottom: space.gap, borderRadius: space.radius },
  card: { borderRadius: space.radius, overflow: 'hidden' },
  row: { flexDirection: 'row', minHeight: 84 },
  handle: { width: space.target, alignItems: 'center', justifyContent: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 12,
  },
  bell: { width: 52, alignItems: 'center' },
  words: { flexGrow: 1, flexShrink: 1 },
  weather: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  temp: { fontWeight: '300', minWidth: 52, textAlign: 'right' },
  tools: { flexDirection: 'row', justifyContent: 'space-evenly', backgroundColor: colors.card },
  hint: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 28,
    borderRadius: space.radius,
    backgroundColor: colors.destructive,
  },
});
