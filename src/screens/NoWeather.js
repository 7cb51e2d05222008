/** @import { Weather } from './useWeather' */
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '../components/Button';
import { Message } from '../components/Message';
import { codeOf, kindOf, messageOf } from '../services/api';
import { Crash } from './Crash';
import { PlacesNotLoaded } from './PlacesNotLoaded';

/**
 * What stands in for a place's weather until there is some.
 * @param {{ weather: Weather, failure: string, onRetry: () => void }} props `failure` is the title after one.
 */
export function NoWeather({ weather: { place, error, isUnreadable }, failure, onRetry }) {
  if (!place) return <PlacesNotLoaded />;
  if (isUnreadable) return <Crash />;
  if (!error) return <Message title="Fetching the forecast" />;
  let reason = 'The service is not answering.';
  if (kindOf(error) === 'offline') reason = 'Nothing is stored for this place yet.';
  else if (kindOf(error) === 'refused') reason = messageOf(error);
  else if (codeOf(error) === 'provider_failed') reason = 'The weather service gave no usable forecast.';
  return (
    <Message icon={CloudOff} title={failure} text={reason} isFailure>
      <Button label="Retry" onPress={onRetry} quiet />
    </Message>
  );
}
