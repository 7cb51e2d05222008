/** @import { Entitlement } from '../../services/contract/account.js' */
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../components/Banner';
import { Prompt } from '../../components/Paper';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { describePlan } from '../../services/account/plans';
import { storeIsDown } from '../../services/account/purchaseWords';
import {
  buy,
  manageSubscription,
  restorePurchases,
  useStorePlans,
  usePurchaseStep,
} from '../../services/account/purchases';
import { billerOf, canChangePlanHere } from '../../services/account/stores';
import { describeDoubleBilling, describeSubscription } from '../../services/account/subscriptionWords';
import { useAccount } from '../../services/account/useAccount';
import { phoneOffset } from '../../services/device/locale';
import { Item, Section } from '../../components/Section';

/** @param {{ entitlement: Entitlement, onClose: () => void }} props */
function ChangePlan({ entitlement, onClose }) {
  const { data: plans, isFetching } = useStorePlans();
  const other = plans?.find(({ id }) => id !== entitlement.productId);
  const words = other && describePlan(other);

  /** @param {string} productId */
  function change(productId) {
    onClose();
    buy(productId, { isPlanChange: true });
  }
  return (
    <Prompt
      visible
      title={words ? `Switch to ${words.name}?` : 'Change plan'}
      onDismiss={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        ...(other ? [{ label: 'Switch', onPress: () => change(other.id) }] : []),
      ]}
    >
      {!words && isFetching ? (
        <ActivityIndicator aria-label="Loading plans" color={colors.text} />
      ) : (
        <Text variant="small" tone="muted">
          {words ? `${words.notice} The time that you have paid for counts toward it.` : storeIsDown()}
        </Text>
      )}
    </Prompt>
  );
}

/** @param {{ subscription: import('../../services/contract/account.js').Subscription }} props */
function Status({ subscription }) {
  const { store, expiresAt, checkedAt } = subscription;
  const { status, detail } = describeSubscription(subscription, phoneOffset(expiresAt ?? checkedAt));
  return (
    <>
      <Item label={status} text={detail} />
      {store && (
        <Item
          label="Manage subscription"
          text={`Billed by ${billerOf(subscription).name}`}
          onPress={() => manageSubscription(subscription)}
        />
      )}
    </>
  );
}

export function Subscription() {
  const entitlement = useAccount()?.entitlement;
  const step = usePurchaseStep();
  const [isChanging, setChanging] = useState(false);
  const warning = entitlement && describeDoubleBilling(entitlement);

  return (
    <Section title="Subscription">
      {warning && <Banner message={warning} />}
      {entitlement ? <Status subscription={entitlement} /> : <Item label="Not confirmed" />}
      {entitlement?.second && <Status subscription={entitlement.second} />}
      {entitlement && canChangePlanHere(entitlement) && (
        <Item label="Change plan" onPress={() => setChanging(true)} disabled={step !== undefined} />
      )}
      {entitlement && isChanging && (
        <ChangePlan entitlement={entitlement} onClose={() => setChanging(false)} />
      )}
      <Item
        label={step?.phase === 'confirming' ? 'Confirming purchase' : 'Restore purchases'}
        onPress={restorePurchases}
        disabled={step !== undefined}
      />
    </Section>
  );
}
