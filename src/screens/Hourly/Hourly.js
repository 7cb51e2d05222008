import { MEASURES } from '../../services/weather/measures.js';
import { PlaceScreen } from '../PlaceScreen';
import { PlanButton } from '../PlanButton';
import { useWeather } from '../useWeather';
import { HourList } from './HourList';

/** @param {NonNullable<import('../routes').Routes['Hourly']>} props The hour and the chart that it opens at. */
export function Hourly({ time = 0, measure = 'temp' }) {
  const weather = useWeather();
  return (
    <PlaceScreen weather={weather} title="Hourly" actions={<PlanButton time={time} />}>
      {weather.view && (
        <HourList
          key={`${weather.view.place.id} ${time} ${measure}`}
          view={weather.view}
          opensAt={time}
          opensWith={measure in MEASURES ? measure : 'temp'}
        />
      )}
    </PlaceScreen>
  );
}
