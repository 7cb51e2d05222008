import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button } from '../components/Button';
import { Message } from '../components/Message';
import { messageOf } from '../services/api';
import { usePlaces } from '../services/places/usePlaces';

/** What stands in for the list of places until it has come. */
export function PlacesNotLoaded() {
  const { error, refetch } = usePlaces();
  if (!error) return <Message title="Loading your places" />;
  return (
    <Message icon={CloudOff} title="Your places could not be loaded" text={messageOf(error)} isFailure>
      <Button label="Retry" onPress={refetch} quiet />
    </Message>
  );
}
