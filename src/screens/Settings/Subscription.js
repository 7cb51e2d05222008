/** @import { Account } from '../../services/contract/account.js' */
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Prompt } from '../../components/Paper';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { describePlan, describeSubscription } from '../../services/account/plans';
import { storeIsDown } from '../../services/account/purchaseWords';
import {
  buy,
  manageSubscription,
  restorePurchases,
  useStorePlans,
  usePurchaseStep,
} from '../../services/account/purchases';
import { billerOf, canChangePlanHere } from '../../services/account/stores';
import { useAccount } from '../../services/account/useAccount';
import { phoneOffset } from '../../services/device/locale';
import { PurchaseStatus } from '../PurchaseStatus';
import { Item, Section } from '../../components/Section';

/** @param {{ account: Account, onClose: () => void }} props */
function ChangePlan({ account: { entitlement, appAccountToken }, onClose }) {
  const { data: plans, isFetching } = useStorePlans();
  const other = plans?.find(({ id }) => id !== entitlement.productId);
  const words = other && describePlan(other);

  /** @param {string} productId */
  function change(productId) {
    onClose();
    buy(productId, appAccountToken);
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

export function Subscription() {
  const account = useAccount();
  const step = usePurchaseStep();
  const [isChanging, setChanging] = useState(false);
  const entitlement = account?.entitlement;
  const { status, detail } = entitlement
    ? describeSubscription(entitlement, phoneOffset(entitlement.expiresAt ?? entitlement.checkedAt))
    : { status: 'Not confirmed', detail: null };

  return (
    <Section title="Subscription">
      <Item label={status} text={detail} />
      <Item
        label="Manage subscription"
        text={entitlement?.store && `Billed by ${billerOf(entitlement).name}`}
        onPress={manageSubscription}
      />
      {entitlement && canChangePlanHere(entitlement) && (
        <Item label="Change plan" onPress={() => setChanging(true)} disabled={step !== undefined} />
      )}
      {account && isChanging && <ChangePlan account={account} onClose={() => setChanging(false)} />}
      <Item
        label={step?.phase === 'confirming' ? 'Confirming purchase' : 'Restore purchases'}
        onPress={restorePurchases}
        disabled={step !== undefined}
      />
      <PurchaseStatus />
    </Section>
  );
}
