/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { FoundPlace } from '../../services/contract/places.js' */
import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { Banner, SourceBanner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Message } from '../../components/Message';
import { Header, Screen, ScreenScroll } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { typeface } from '../../components/typeface';
import { usePreferences } from '../../services/account/settings';
import { useAccount } from '../../services/account/useAccount';
import { messageOf } from '../../services/api';
import { useIsPending } from '../../services/changes';
import { CAN_FIND_ADDRESSES } from '../../services/device/location';
import { unsay, useMessages } from '../../services/messages';
import { additionOf, ADDITIONS, addPlace } from '../../services/places/changes';
import { saveDevicePlace, useLocationPermission } from '../../services/places/devicePlace';
import { describeResult } from '../../services/places/labels';
import { spotAt, spotHere, spotOfAddress } from '../../services/places/spots';
import { useSearch } from '../../services/places/useSearch';
import { MAX_TEXT_LENGTH } from '../../services/contract/limits.js';
import { formatCoordinates, readCoordinates } from '../../services/weather/coordinates.js';
import { TopicBanners } from '../messages';
import { useGoBack, useNavigator, useShowHome } from '../routes';
import { SpotPrompt } from './SpotPrompt';

/** The field stays on screen with the keyboard, and must leave room for results. */
const FIELD_MAX_SCALE = 1.7;

/** @param {{ icon: LucideIcon, title: string, text?: string, busy: boolean, onPress: () => void }} props */
const Row = ({ icon: Icon, title, text, busy, onPress }) => (
  <Tap onPress={onPress} aria-busy={busy} style={styles.row}>
    {busy ? <ActivityIndicator aria-hidden color={colors.water} /> : <Icon size={20} color={colors.water} />}
    <View style={styles.words}>
      <Text variant="strong">{title}</Text>
      {text ? (
        <Text variant="caption" tone="muted">
          {text}
        </Text>
      ) : null}
    </View>
  </Tap>
);

/** @param {{ place: FoundPlace, text: string, onPress: () => void }} props */
const Result = ({ place, text, onPress }) => (
  <Row
    icon={MapPin}
    title={place.name}
    text={text}
    busy={useIsPending(additionOf(place))}
    onPress={onPress}
  />
);

/** What stands in place of results. @param {{ typed: string, search: ReturnType<typeof useSearch> }} props */
function NoResults({ typed, search }) {
  if (search.isSearching) return <Message title="Searching" />;
  if (search.error) {
    return (
      <Message icon={CloudOff} title={messageOf(search.error)} isFailure>
        <Button label="Retry" onPress={search.retry} quiet />
      </Message>
    );
  }
  if (!typed.trim())
    return (
      <Message
        icon={SearchIcon}
        title="Find a place"
        text={`Type a town, such as “Portland, Maine”, ${CAN_FIND_ADDRESSES ? 'an address, ' : ''}or coordinates.`}
      />
    );
  if (search.needsMore) return <Message icon={SearchIcon} title="Keep typing" />;
  return (
    <Message icon={MapPin} title="No places found" text="Check the spelling, or try a larger town nearby." />
  );
}

export function Search() {
  const navigation = useNavigator();
  const goBack = useGoBack();
  const [typed, setTyped] = useState('');
  const coordinates = readCoordinates(typed);
  const points =
    coordinates && 'point' in coordinates
      ? [coordinates.point, coordinates.otherPoint].flatMap((each) => each ?? [])
      : [];
  const isTooLong = !coordinates && typed.trim().length > MAX_TEXT_LENGTH;
  // Coordinates are nobody's business but the user's, and no geocoder would find them.
  const search = useSearch(coordinates || isTooLong ? '' : typed);
  const mayBeAddress = CAN_FIND_ADDRESSES && !coordinates && !search.needsMore;
  const canDropPin = useAccount()?.hasRadar && navigation.getState().routeNames.includes('Pin');
  const preferences = usePreferences();
  const offersUndo = useMessages(({ messages }) => messages.some(({ undo }) => undo));
  const canLocate = useLocationPermission() !== 'denied';
  const isFirstScreen = navigation.getState().routeNames[0] === 'Search';

  const showHome = useShowHome();
  const locating = useMutation({ mutationFn: saveDevicePlace, onSuccess: showHome });

  const finding = useMutation({
    mutationFn: (/** @type {() => ReturnType<typeof spotHere>} */ find) => find(),
  });

  /** A position that is still being found must not open its dialog over what the user has turned to. */
  function moveOn() {
    finding.reset();
    unsay(ADDITIONS);
  }

  /** What the keyboard's own button does. */
  function submit() {
    if (points.length === 1) finding.mutate(() => spotAt(points[0]));
    else if (mayBeAddress && search.results.length === 0) finding.mutate(() => spotOfAddress(typed.trim()));
  }

  /** @param {FoundPlace} place */
  function save(place) {
    moveOn();
    addPlace(place).then(showHome);
  }

  /** @param {string} text */
  function type(text) {
    setTyped(text);
    moveOn();
  }

  return (
    <Screen>
      <Header title="Add a place" onBack={isFirstScreen ? undefined : goBack}>
        {isFirstScreen && (
          <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigation.navigate('Settings')} />
        )}
      </Header>
      <View style={styles.top}>
        <View style={styles.field}>
          <SearchIcon size={20} color={colors.muted} />
          <TextInput
            aria-label="Search for a place"
            placeholder={CAN_FIND_ADDRESSES ? 'Town, address or coordinates' : 'Town or coordinates'}
            onSubmitEditing={submit}
            placeholderTextColor={colors.muted}
            value={typed}
            onChangeText={type}
            // The keyboard would cover Undo.
            autoFocus={!offersUndo}
            maxFontSizeMultiplier={FIELD_MAX_SCALE}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            keyboardAppearance="dark"
            style={styles.input}
          />
          {typed !== '' && <IconButton icon={X} label="Clear" onPress={() => type('')} size={18} />}
        </View>
        <TopicBanners topic={ADDITIONS} />
      </View>
      <SourceBanner sources={[search.source]} />
      <ScreenScroll>
        {search.unmatched && (
          <Banner message={`No match in “${search.unmatched}”. These places have that name elsewhere.`} />
        )}
        <View>
          {points.map((point) => (
            <Row
              key={formatCoordinates(point)}
              icon={MapPin}
              title={formatCoordinates(point)}
              text="Name and save this point"
              busy={finding.isPending}
              onPress={() => finding.mutate(() => spotAt(point))}
            />
          ))}
          {canLocate && !coordinates && search.results.length === 0 && (
            <Row
              icon={Navigation}
              title="Use my location"
              busy={locating.isPending}
              onPress={() => locating.isPending || locating.mutate()}
            />
          )}
          {canLocate && typed === '' && (
            <Row
              icon={LocateFixed}
              title="Save where I stand"
              text="A spot that stays put, such as Home or Work"
              busy={finding.isPending}
              onPress={() => finding.mutate(spotHere)}
            />
          )}
          {canDropPin && typed === '' && (
            <Row
              icon={MapIcon}
              title="Drop a pin on the map"
              busy={false}
              onPress={() => {
                moveOn();
                navigation.navigate('Pin');
              }}
            />
          )}
          {search.results.map((place, index) => (
            <Result
              key={index}
              place={place}
              text={describeResult(place, search.results, preferences)}
              onPress={() => save(place)}
            />
          ))}
          {mayBeAddress && (
            <Row
              icon={House}
              title="Find this as an address"
              busy={finding.isPending}
              onPress={() => finding.mutate(() => spotOfAddress(typed.trim()))}
            />
          )}
        </View>
        {coordinates && 'problem' in coordinates && (
          <Message
            icon={MapPin}
            title={coordinates.title ?? 'Those coordinates do not exist'}
            text={coordinates.problem}
            isFailure
          />
        )}
        {isTooLong && (
          <Message
            icon={SearchIcon}
            title="That is too long"
            text={`A search has at most ${MAX_TEXT_LENGTH} characters.`}
            isFailure
          />
        )}
        {!coordinates && !isTooLong && search.results.length === 0 && (
          <NoResults typed={typed} search={search} />
        )}
      </ScreenScroll>
      {finding.data && <SpotPrompt spot={finding.data} onClose={finding.reset} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.gap, paddingHorizontal: space.gutter, paddingBottom: space.gap },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  input: {
    ...typeface(17, 22, FIELD_MAX_SCALE),
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 10,
    borderRadius: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  words: { flex: 1 },
});
