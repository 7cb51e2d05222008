/** @import { DayDetail } from '../../services/weather/outlook/dayDetail.js' */
/** @import { PlaceView } from '../useWeather' */
import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardTitle } from '../../components/Card';
import { Text } from '../../components/Text';
import { useChange } from '../../services/forecast/useSeen';
import { lookOfDay } from '../../services/weather/looks.js';

/** @param {{ day: DayDetail, view: PlaceView }} props */
export function WhatChanged({ day, view }) {
  const looks = useMemo(() => [lookOfDay(view.outlook, day)], [view.outlook, day]);
  const change = useChange(view.place, looks, view);
  return (
    change !== '' && (
      <Card style={styles.card} testID="changed">
        <CardTitle icon={History} title="What changed" />
        <Text>{change}</Text>
      </Card>
    )
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 14 } });
