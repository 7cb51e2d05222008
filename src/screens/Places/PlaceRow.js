/** @import { ViewStyle } from 'react-native' */
/** @import { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable' */
/** @import { Place } from '../../services/contract/places.js' */
/** @import { Preferences } from '../../services/weather/types.js' */
/** @import { RowWeather } from './rowWeather' */
import { LinearGradient } from 'expo-linear-gradient';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space, warningTint } from '../../components/theme';
import { useFontScale } from '../../components/typeface';
import { WeatherIcon } from '../../components/WeatherIcon';
import { useIsPending } from '../../services/changes';
import { removalOf, switchAlerts } from '../../services/places/changes';
import { useIsHere } from '../../services/places/devicePlace';
import { describeSaved, nameOf } from '../../services/places/labels';
import { CONDITIONS } from '../../services/weather/conditions.js';
import { capitalised } from '../../services/weather/findingWords.js';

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
  const isOn = place.alertsEnabled;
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
 * @param {RowWeather} props.weather
 * @param {boolean} props.isComparing Leaves out the handle and the bell, to make room.
 * @param {boolean} props.isBest
 * @param {Preferences} props.preferences
 * @param {boolean} props.isEditing Shows the buttons that do what the gestures do.
 * @param {boolean} props.hasBriefings
 * @param {() => void} props.onOpen
 * @param {() => void} props.onRename
 * @param {() => void} props.onDrag
 * @param {() => Promise<boolean>} props.onDelete
 * @param {(() => void) | null} props.onMoveUp
 * @param {(() => void) | null} props.onMoveDown
 */
export function PlaceRow({
  place,
  places,
  weather,
  isComparing,
  isBest,
  preferences,
  isEditing,
  hasBriefings,
  onOpen,
  onRename,
  onDrag,
  onDelete,
  onMoveUp,
  onMoveDown,
}) {
  const swipeable = useRef(/** @type {SwipeableMethods | null} */ (null));
  const fontScale = useFontScale();
  const { sky, icon, figure, low, when, line, warning } = weather;
  const isHere = useIsHere(place);
  const isLeaving = useIsPending(removalOf(place));
  const name = nameOf(place, isHere);
  const where = describeSaved(place, places, isHere, preferences);

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.container}
      renderRightActions={SwipeHint}
      rightThreshold={SWIPE_TO_DELETE}
      onSwipeableWillOpen={() => onDelete().then((isGone) => isGone || swipeable.current?.close())}
    >
      <LinearGradient colors={sky} {...ACROSS} style={styles.card}>
        <View style={[styles.row, isComparing && styles.inset]}>
          {!isComparing && (
            <View
              onTouchStart={onDrag}
              onPointerDown={onDrag}
              testID={`drag ${name}`}
              style={[styles.handle, HOLD_TOUCH]}
            >
              <GripVertical size={18} color={colors.muted} />
            </View>
          )}
          <Tap onPress={onOpen} disabled={isLeaving} style={styles.body}>
            <View style={styles.top}>
              <View style={[styles.words, { flexBasis: 110 * fontScale }]}>
                <View style={styles.named}>
                  <Text variant="heading">{name}</Text>
                  {isBest && <Badge label="Best" tone="good" />}
                </View>
                <Text variant="caption" tone="muted">
                  {isLeaving ? 'Deleting…' : [where, when].filter(Boolean).join(' · ') || ' '}
                </Text>
              </View>
              <View style={styles.weather}>
                {icon?.condition && (
                  <View role="img" aria-label={CONDITIONS[icon.condition].label}>
                    <WeatherIcon {...icon} size={26} />
                  </View>
                )}
                <Text variant="figure" style={styles.temp}>
                  {figure}
                  {low && (
                    <Text variant="pinned" tone="muted">
                      {' '}
                      / {low}
                    </Text>
                  )}
                </Text>
              </View>
            </View>
            <Text variant="caption">{line}</Text>
            {(warning || hasBriefings) && (
              <View style={styles.named}>
                {warning && <Badge label={capitalised(warning.name)} tone={warningTint(warning)} />}
                {hasBriefings && <Text variant="label">Your briefings</Text>}
              </View>
            )}
          </Tap>
          {!isComparing && <AlertSwitch place={place} name={name} />}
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
            <IconButton icon={Pencil} label={`Rename ${name}`} size={20} onPress={onRename} />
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
  inset: { paddingHorizontal: space.gutter },
  body: { flex: 1, gap: 4, paddingVertical: 12 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  named: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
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
