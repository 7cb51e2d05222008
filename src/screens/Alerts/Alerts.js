/** @import { Alert } from '../../services/contract/alerts.js' */
import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { Banner, SourceBanner } from '../../components/Banner';
import { Button, IconButton } from '../../components/Button';
import { Message } from '../../components/Message';
import { Header, Screen, ScreenScroll } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useReader } from '../../services/account/settings';
import { useInbox } from '../../services/alerts/inbox';
import { usePushPermission } from '../../services/alerts/registration';
import { kindOf, messageOf } from '../../services/api';
import { INBOX_DAYS } from '../../services/contract/limits.js';
import { usePlaces } from '../../services/places/usePlaces';
import { isInForce } from '../../services/weather/alerts/hazards.js';
import { Outages } from '../Outages';
import { PushesOffBanner } from '../pushParts';
import { useGoBack, useNavigator } from '../routes';
import { AlertRow } from './AlertRow';
import { ForecastCover, OfficialCover } from './Cover';
import { merged, officialFirst } from './entries';

export function Alerts() {
  const navigation = useNavigator();
  const hasPushes = usePushPermission() !== null;
  const goBack = useGoBack();
  const { alerts, isUnread, error, refetch, older } = useInbox();
  const { places = [] } = usePlaces();
  const reader = useReader();
  const cause = kindOf(error) === 'offline' ? 'No connection' : 'The service is not answering';

  /** @param {Alert} alert */
  function open(alert) {
    const { placeId, warning, planChange } = alert;
    if (planChange) navigation.navigate('Plans', { planId: planChange.planId });
    else if (warning && isInForce(alert, reader.now))
      navigation.navigate('Warning', { placeId, id: warning.id });
    else navigation.popTo('Home', { placeId });
  }

  /**
   * @param {string} title
   * @param {Alert[]} group
   */
  const renderGroup = (title, group) =>
    group.length > 0 && (
      <View style={styles.group} testID={title}>
        <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.inset}>
          {title}
        </Text>
        <View role="list" style={styles.list}>
          {merged(group).map((alert) => (
            <AlertRow
              key={alert.id}
              alert={alert}
              reader={reader}
              isUnread={isUnread(alert)}
              onPress={() => open(alert)}
            />
          ))}
        </View>
      </View>
    );

  return (
    <Screen>
      <Header title="Alerts" onBack={goBack}>
        {hasPushes && (
          <IconButton
            icon={SettingsIcon}
            label="Notifications"
            onPress={() => navigation.navigate('Notifications')}
          />
        )}
      </Header>
      <SourceBanner
        sources={
          alerts?.map(({ hazard, warning, planChange }) => (hazard ?? warning ?? planChange)?.source) ?? []
        }
      />
      <ScreenScroll>
        <PushesOffBanner />
        {!error && <Outages />}
        {alerts && error && (
          <Banner
            message={`${cause}. There may be newer alerts and official warnings.`}
            action={{ label: 'Retry', onPress: refetch }}
          />
        )}
        {!alerts && !error && <Message title="Loading alerts" />}
        {!alerts && error && (
          <Message icon={CloudOff} title={cause} text="Your alerts could not be loaded." isFailure>
            <Button label="Retry" onPress={refetch} quiet />
          </Message>
        )}
        {alerts?.length === 0 && <Message icon={Bell} title={`No alerts in the last ${INBOX_DAYS} days`} />}
        {renderGroup(
          'In force',
          alerts?.filter((alert) => isInForce(alert, reader.now)).sort(officialFirst(reader.now)) ?? [],
        )}
        {renderGroup('Earlier', alerts?.filter((alert) => !isInForce(alert, reader.now)) ?? [])}
        {older?.error && <Banner message={messageOf(older.error)} />}
        {older && <Button label="Show older alerts" onPress={older.load} busy={older.isLoading} quiet />}
        <OfficialCover places={places} />
        <ForecastCover places={places} reader={reader} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, marginVertical: 4 },
  list: { gap: space.gap },
  inset: { paddingHorizontal: space.gutter },
});
