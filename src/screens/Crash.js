/** @import { ReactNode } from 'react' */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../components/Button';
import { Message } from '../components/Message';
import { useSession } from '../services/session';
import { forgetWeather } from '../services/storedQueries';

/**
 * Stands in for something that could not be drawn. Stored weather is the likeliest cause, so a retry starts without it.
 * @param {{ resetErrorBoundary?: () => void, children?: ReactNode }} props
 */
export function Crash({ resetErrorBoundary, children }) {
  const { session } = useSession();
  async function retry() {
    if (session) await forgetWeather(session.userId);
    resetErrorBoundary?.();
  }
  return (
    <Message
      icon={TriangleAlert}
      title="Something went wrong"
      text="Your places are safe. If it happens again, update the app."
      isFailure
    >
      <Button label="Try again" onPress={retry} />
      {children}
    </Message>
  );
}
