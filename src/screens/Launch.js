import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/Screen';
import { useSession } from '../services/account/session';
import { useStage } from '../services/account/useStage';
import { Home } from './Home/Home';

/** The navigator takes longer to start than Home takes to draw, so the stored forecast is painted first. */
function FirstFrame() {
  const stage = useStage();
  const [loaded, setLoaded] = useState(/** @type {typeof import('./Navigator') | null} */ (null));
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => import('./Navigator').then(setLoaded)));
    return () => cancelAnimationFrame(frame);
  }, []);

  if (loaded) return <loaded.Navigator />;
  if (stage !== 'weather') return <Screen />;
  return (
    <View style={styles.fill}>
      <Home isFirstFrame isOnScreen={false} onOpen={() => {}} />
      {/* What a touch changed here would be lost when the navigator takes over. */}
      <View style={StyleSheet.absoluteFill} />
    </View>
  );
}

export const Launch = () => (useSession().session === undefined ? <Screen /> : <FirstFrame />);

const styles = StyleSheet.create({ fill: { flex: 1 } });
