import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chips';
import { Row } from '../../components/Section';
import { space } from '../../components/theme';
import { TimeRange } from '../../components/TimeField/TimeRange';
import { Toggle } from '../../components/Toggle';
import { usePreferences } from '../../services/account/settings';
import { useRainSoon } from '../../services/alerts/rainSoon';
import { distinctName } from '../../services/places/labels';

export function RainSoon() {
  const { choice, places, turn, change } = useRainSoon();
  const { hour12 } = usePreferences();
  return (
    <View style={styles.section}>
      <Row label="Rain soon" text="Up to 30 minutes before it starts">
        <Toggle label="Rain soon" isOn={choice !== null} onChange={turn} />
      </Row>
      {choice && (
        <>
          <View style={styles.places}>
            <Chips
              label="Place for rain soon"
              choices={places.map((place) => ({ id: place.id, name: distinctName(place, places, true) }))}
              selectedId={choice.placeId}
              onSelect={(placeId) => change({ placeId })}
            />
          </View>
          <TimeRange
            from={{ label: 'Rain soon, from', time: choice.from, onChange: (from) => change({ from }) }}
            to={{ label: 'Rain soon, until', time: choice.to, onChange: (to) => change({ to }) }}
            hour12={hour12}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4, paddingBottom: 4 },
  places: { flexDirection: 'row', marginHorizontal: -space.gutter },
});
