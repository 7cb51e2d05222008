import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Screen, ScreenScroll } from '../../components/Screen';
import { Text } from '../../components/Text';
import { BRAND_SKY, colors } from '../../components/theme';
import { DELETION } from '../../services/account/deleteAccount';
import { useSignIn } from '../../services/account/signIn';
import { TopicBanners } from '../messages';
import { AppleButton } from './AppleButton';
import { Emblem } from './Emblem';

export function SignIn() {
  const { signIn, isPending, isError } = useSignIn();
  return (
    <Screen sky={BRAND_SKY}>
      <ScreenScroll>
        <View style={styles.brand}>
          <Emblem />
          <Text role="heading" variant="title" style={styles.centred}>
            Ai Weather Forecast
          </Text>
          <Text tone="muted" style={styles.centred}>
            Know what the weather means for&nbsp;you
          </Text>
        </View>
        <View style={styles.status}>
          {isPending && <ActivityIndicator aria-label="Signing in" color={colors.text} />}
          <TopicBanners topic={DELETION} />
          {isError && <Banner message="Sign-in failed, try again" />}
        </View>
        <AppleButton onPress={signIn} />
        <Text variant="caption" tone="muted" style={[styles.centred, styles.purpose]}>
          Your account keeps your places and subscription on every phone you use.
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, paddingTop: 24 },
  centred: { textAlign: 'center', maxWidth: '100%' },
  status: { gap: 10, minHeight: 48, justifyContent: 'center' },
  purpose: { paddingHorizontal: 24, paddingVertical: 8 },
});
