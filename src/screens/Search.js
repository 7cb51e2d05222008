/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { FoundPlace } from '../services/contract/places.js' */
import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { Banner, SourceBanner } from '../components/Banner';
import { Button, IconButton } from '../components/Button';
import { Message } from '../components/Message';
import { Header, Screen, ScreenScroll } from '../components/Screen';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { colors, space } from '../components/theme';
import { typeface } from '../components/typeface';
import { usePreferences } from '../services/account/settings';
import { messageOf } from '../services/api';
import { useIsPending } from '../services/changes';
import { unsay, useMessages } from '../services/messages';
import { additionOf, ADDITIONS, addPlace } from '../services/places/changes';
import { saveDevicePlace, useLocationPermission } from '../services/places/devicePlace';
import { describeResult } from '../services/places/labels';
import { useSearch } from '../services/places/useSearch';
import { MAX_TEXT_LENGTH } from '../services/contract/limits.js';
import { TopicBanners } from './messages';
import { useGoBack, useNavigator } from './routes';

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
        text="Type a town or city, such as “Portland, Maine”."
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
  const search = useSearch(typed);
  const preferences = usePreferences();
  const offersUndo = useMessages(({ messages }) => messages.some(({ undo }) => undo));
  const canLocate = useLocationPermission() !== 'denied';
  const isFirstScreen = navigation.getState().routeNames[0] === 'Search';

  /** @param {boolean} isOnHome */
  function showHome(isOnHome) {
    // The first place changes the stage, which opens Home by itself. Someone who has left is not fetched back.
    if (isOnHome && navigation.isFocused() && navigation.getState().routeNames.includes('Home'))
      navigation.popTo('Home');
  }
  const locating = useMutation({ mutationFn: saveDevicePlace, onSuccess: showHome });

  /** @param {FoundPlace} place */
  function save(place) {
    unsay(ADDITIONS);
    addPlace(place).then(showHome);
  }

  /** @param {string} text */
  function type(text) {
    setTyped(text);
    unsay(ADDITIONS);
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
            placeholder="Town or city"
            placeholderTextColor={colors.muted}
            value={typed}
            onChangeText={type}
            maxLength={MAX_TEXT_LENGTH}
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
          {canLocate && search.results.length === 0 && (
            <Row
              icon={Navigation}
              title="Use my location"
              busy={locating.isPending}
              onPress={() => locating.isPending || locating.mutate()}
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
        </View>
        {search.results.length === 0 && <NoResults typed={typed} search={search} />}
      </ScreenScroll>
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
