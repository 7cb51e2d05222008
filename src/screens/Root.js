import { hide as hideSplash } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '../components/Button';
import { Later } from '../components/Later';
import { Screen, ScreenScroll } from '../components/Screen';
import { signOut } from '../services/account/signIn';
import { useForgetPushToken } from '../services/alerts/registration';
import { useBackgroundWork } from '../services/app/useBackgroundWork';
import { useStage } from '../services/app/useStage';
import { useSession } from '../services/session';
import { Crash } from './Crash';
import { Notices } from './messages';
import { Navigator } from './Navigator';
import { PushBanners } from './PushBanners';

/** @param {{ hasAccess: boolean }} props */
function Background({ hasAccess }) {
  useBackgroundWork(hasAccess);
  return null;
}

function SignedOutBackground() {
  useForgetPushToken();
  return null;
}

function Screens() {
  const stage = useStage();
  return (
    <>
      <PushBanners>
        <Navigator stage={stage} onReady={hideSplash} />
      </PushBanners>
      <Later>
        {stage === 'signedOut' ? <SignedOutBackground /> : <Background hasAccess={stage !== 'paywall'} />}
      </Later>
      <Notices />
    </>
  );
}

/** @param {import('react-error-boundary').FallbackProps} props */
const CrashScreen = ({ resetErrorBoundary }) => (
  <Screen>
    <ScreenScroll>
      <Crash resetErrorBoundary={resetErrorBoundary}>
        <Button label="Sign out" onPress={() => signOut().then(resetErrorBoundary)} quiet />
      </Crash>
    </ScreenScroll>
  </Screen>
);

/** Everything under the providers, once the phone's store has been read. */
export function Root() {
  if (useSession().session === undefined) return <Screen />;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={hideSplash}>
      <Screens />
    </ErrorBoundary>
  );
}
