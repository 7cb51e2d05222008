/** @import { Point } from '../../services/contract/fields.js' */
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Header, Screen, useContentStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { serverUrl } from '../../services/api';
import { useRadarMap } from '../../services/forecast/useRadar';
import { spotAt } from '../../services/places/spots';
import { usePlaces } from '../../services/places/usePlaces';
import { formatCoordinates } from '../../services/weather/coordinates.js';
import { PlacesNotLoaded } from '../PlacesNotLoaded';
import { useGoBack } from '../routes';
import { SpotPrompt } from '../Search/SpotPrompt';
import LeafletMap from './LeafletMap';
import { NO_FRAMES, WEB_VIEW } from './webView';

const PIN = 40;

/** @param {{ start: Point }} props */
function PinMap({ start }) {
  const { data, error, refetch } = useRadarMap(useIsFocused());
  const [point, setPoint] = useState(start);
  const [move, setMove] = useState({ count: 0, zoomBy: 0 });
  const naming = useMutation({ mutationFn: spotAt });
  const zoom = (/** @type {number} */ zoomBy) => setMove({ count: move.count + 1, zoomBy });

  return (
    <>
      <View style={styles.map}>
        <LeafletMap
          dom={WEB_VIEW}
          place={start}
          tiles={data ? serverUrl() + data.tiles : null}
          baseMap={data?.baseMap ?? null}
          rain={NO_FRAMES}
          clouds={NO_FRAMES}
          move={move}
          onPick={async (picked) => setPoint(picked)}
        />
        <View style={styles.pin}>
          <MapPin size={PIN} color={colors.ink} fill={colors.sun} />
        </View>
        <View style={styles.buttons}>
          <IconButton icon={Plus} label="Zoom in" repeats onPress={() => zoom(1)} />
          <IconButton icon={Minus} label="Zoom out" repeats onPress={() => zoom(-1)} />
        </View>
      </View>
      <View style={[useContentStyle(), styles.below]}>
        {error && (
          <Banner message="The map could not be loaded" action={{ label: 'Retry', onPress: refetch }} />
        )}
        <Text variant="ribbon" tone="muted" style={styles.centred} testID="pin">
          {[formatCoordinates(point), data?.baseMap && data.credits.at(-1)?.text].filter(Boolean).join(' · ')}
        </Text>
        <Button label="Save this spot" busy={naming.isPending} onPress={() => naming.mutate(point)} />
      </View>
      {naming.data && <SpotPrompt spot={naming.data} onClose={naming.reset} />}
    </>
  );
}

export function Pin() {
  const { selected } = usePlaces();
  return (
    <Screen>
      <Header title="Drop a pin" subtitle="Tap the map, or move it under the pin" onBack={useGoBack()} />
      {selected ? <PinMap start={{ lat: selected.lat, lon: selected.lon }} /> : <PlacesNotLoaded />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 140, overflow: 'hidden' },
  // Its tip, not its middle, is at the middle of the map.
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: 3 - PIN,
    marginLeft: -PIN / 2,
    pointerEvents: 'none',
  },
  buttons: { position: 'absolute', right: 12, bottom: 12, borderRadius: 22, backgroundColor: colors.surface },
  below: { flexGrow: 0, paddingTop: space.gap },
  centred: { textAlign: 'center' },
});
