import { PlaceScreen } from '../PlaceScreen';
import { PlanButton } from '../PlanButton';
import { useWeather } from '../useWeather';
import { HourList } from './HourList';

/** @param {{ time?: number }} props The hour that it opens at. */
export function Hourly({ time = 0 }) {
  const weather = useWeather();
  return (
    <PlaceScreen weather={weather} title="Hourly" actions={<PlanButton time={time} />}>
      {weather.view && (
        <HourList key={`${weather.view.place.id} ${time}`} view={weather.view} opensAt={time} />
      )}
    </PlaceScreen>
  );
}
