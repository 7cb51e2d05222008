/** @import { Account } from '../../services/contract/account.js' */
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, IconButton, TextButton } from '../../components/Button';
import { Feature, Pitch } from '../../components/Feature';
import { Message } from '../../components/Message';
import { Prompt } from '../../components/Paper';
import { PrivacyStatement } from '../../components/Privacy';
import { Header, Screen, ScreenScroll } from '../../components/Screen';
import { BRAND_SKY, colors } from '../../components/theme';
import { manageSubscription, restorePurchases, usePurchaseStep } from '../../services/account/purchases';
import { describeHoldUp, mayBuy } from '../../services/account/subscriptionWords';
import { standingOf } from '../../services/contract/standing.js';
import { phoneStore } from '../../services/account/stores';
import {
  refreshAccount,
  useAccess,
  useAccount,
  useIsCheckingAccount,
} from '../../services/account/useAccount';
import { MAX_PLACES } from '../../services/contract/limits.js';
import { PurchaseStatus } from '../PurchaseStatus';
import { SignOut } from '../SignOut';
import { Plans } from './Plans';
import { useNavigator } from '../routes';

/** For someone who may well have paid: no offer to buy again. @param {{ isChecking: boolean }} props */
const Unconfirmed = ({ isChecking }) => (
  <View style={styles.fill}>
    {isChecking ? (
      <Message title="Checking your subscription" />
    ) : (
      <Message
        icon={CloudOff}
        title="Connect to confirm your subscription"
        text="Your places are kept. The app opens as soon as it is confirmed."
        isFailure
      >
        <Button label="Try again" onPress={refreshAccount} />
      </Message>
    )}
  </View>
);

/** @type {Record<string, string>} */
const TITLES = {
  ended: 'Your subscription has ended. Your places and plans are\u00a0kept',
  failed: 'Your forecast is on\u00a0hold',
  paused: 'Your forecast is on\u00a0hold',
};

/**
 * It promises only what this server can do.
 * @param {{ account: Account }} props
 */
function Benefits({ account: { entitlement, hasPush, hasRadar, hasWarnings } }) {
  const radar = hasPush ? 'With a radar map, and a push before it starts' : 'With a radar map';
  return (
    <Pitch title={TITLES[standingOf(entitlement)] ?? 'Know what the weather means for\u00a0you'}>
      <Feature
        icon={CloudRain}
        color={colors.water}
        title="When rain starts and stops"
        text={hasRadar ? `${radar}. On widgets too` : 'In plain words, and on widgets too'}
      />
      <Feature
        icon={CalendarCheck}
        color={colors.good}
        title="Whether your plans will work"
        text="With a better time, and how sure that is"
      />
      <Feature
        icon={Sparkles}
        title="Ask, and get a straight answer"
        text="From our own forecast, with temperatures blended from up to four models"
      />
      <Feature
        icon={CloudLightning}
        color={colors.sun}
        title="Storm risk, explained"
        text={`Alerts for ${MAX_PLACES} places${hasWarnings ? ', and official warnings in the US, Canada and Europe' : ''}`}
      />
    </Pitch>
  );
}

export function Paywall() {
  const navigation = useNavigator();
  const account = useAccount();
  const isChecking = useIsCheckingAccount();
  const isOnOffer = useAccess() === 'denied' && account !== undefined;
  const holdUp = isOnOffer ? describeHoldUp(account.entitlement) : null;
  const isBusy = usePurchaseStep() !== undefined;
  const [showsPrivacy, setShowsPrivacy] = useState(false);
  const closePrivacy = () => setShowsPrivacy(false);

  return (
    <Screen sky={BRAND_SKY}>
      <Header>
        <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigation.navigate('Settings')} />
      </Header>
      <ScreenScroll>
        {isOnOffer ? <Benefits account={account} /> : <Unconfirmed isChecking={isChecking} />}
        {holdUp && (
          <Banner
            message={holdUp.message}
            action={{ label: holdUp.label, onPress: () => manageSubscription() }}
          />
        )}
        {isOnOffer && mayBuy(account.entitlement) && <Plans />}
        <View style={styles.links}>
          <TextButton label="Restore" onPress={restorePurchases} disabled={isBusy} />
          <TextButton label="Terms" role="link" onPress={() => Linking.openURL(phoneStore().terms)} />
          <TextButton label="Privacy" onPress={() => setShowsPrivacy(true)} />
          <SignOut>{(onPress) => <TextButton label="Sign out" onPress={onPress} />}</SignOut>
        </View>
      </ScreenScroll>
      <PurchaseStatus />
      <Prompt
        visible={showsPrivacy}
        title="Privacy"
        onDismiss={closePrivacy}
        actions={[{ label: 'Close', onPress: closePrivacy }]}
      >
        <PrivacyStatement />
      </Prompt>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 20, marginTop: -6 },
});
