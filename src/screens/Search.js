/** @import { LucideIcon } from 'lucide-react-native' */
/** @import { FoundPlace } from '../services/weather/types.js' */
/** @import { ScreenProps } from './routes' */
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
import { Notice, Overlays } from '../components/Paper';
import { Header, Screen, ScreenScroll } from '../components/Screen';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { colors, space } from '../components/theme';
import { typeface } from '../components/typeface';
import { messageOf } from '../services/api';
import { addPlace, dismissNotice, useNotice } from '../services/places/changes';
import { useLocationPermission, useSaveDevicePlace } from '../services/places/devicePlace';
import { whereabouts } from '../services/places/labels';
import { useSearch } from '../services/places/useSearch';
import { MAX_TEXT_LENGTH } from '../services/weather/limits.js';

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

/** What stands in place of results. @param {{ typed: string, search: ReturnType<typeof useSearch> }} props */
function NoResults({ typed, search }) {
  if (search.isSearching) return <Message title="Searching" />;
  if (search.error) {
    return (
      <Message icon={CloudOff} title={messageOf(search.error)}>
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

/** @param {ScreenProps} props */
export function Search({ navigation }) {
  const [typed, setTyped] = useState('');
  const search = useSearch(typed);
  const { notice } = useNotice();
  const canLocate = useLocationPermission() !== 'denied';
  const saving = useMutation({ mutationFn: (/** @type {FoundPlace} */ place) => addPlace(place) });
  const locating = useSaveDevicePlace();
  const failure = saving.error ?? locating.error;
  const isFirstScreen = !navigation.canGoBack();

  // The first place changes the stage, which opens Home by itself.
  const showHome = {
    onSuccess: () => navigation.getState().routeNames.includes('Home') && navigation.popToTop(),
  };

  /** Runs the action unless a save is under way, and clears the last failure. @param {() => void} action */
  function afresh(action) {
    if (saving.isPending || locating.isPending) return;
    saving.reset();
    locating.reset();
    action();
  }

  /** @param {string} text */
  function type(text) {
    setTyped(text);
    if (failure) afresh(() => {});
  }

  return (
    <Overlays>
      <Screen>
        <Header title="Add a place" onBack={isFirstScreen ? undefined : navigation.goBack}>
          {isFirstScreen && (
            <IconButton
              icon={SettingsIcon}
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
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
              autoFocus={!notice?.undo}
              autoCorrect={false}
              autoComplete="off"
              enterKeyHint="search"
              keyboardAppearance="dark"
              style={styles.input}
            />
            {typed !== '' && <IconButton icon={X} label="Clear" onPress={() => type('')} size={18} />}
          </View>
          {failure && <Banner message={messageOf(failure)} />}
        </View>
        <SourceBanner sources={[search.source]} />
        <ScreenScroll>
          <View>
            {canLocate && search.results.length === 0 && (
              <Row
                icon={Navigation}
                title="Use my location"
                busy={locating.isPending}
                onPress={() => afresh(() => locating.mutate(undefined, showHome))}
              />
            )}
            {search.results.map((place, index) => (
              <Row
                key={index}
                icon={MapPin}
                title={place.name}
                text={whereabouts(place)}
                busy={saving.isPending && saving.variables === place}
                onPress={() => afresh(() => saving.mutate(place, showHome))}
              />
            ))}
          </View>
          {search.results.length === 0 && <NoResults typed={typed} search={search} />}
        </ScreenScroll>
        <Notice notice={notice} onDismiss={dismissNotice} />
      </Screen>
    </Overlays>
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
    ...typeface(17, 22),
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
