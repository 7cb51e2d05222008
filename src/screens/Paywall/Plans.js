/** @import { Plan } from '../../services/device/billing' */
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { describePlan } from '../../services/account/plans';
import { describeStoreError, storeIsDown } from '../../services/account/purchaseWords';
import { buy, useStorePlans, usePurchaseStep } from '../../services/account/purchases';

/** @param {{ plan: Plan, isChosen: boolean, onChoose: () => void }} props */
function PlanOption({ plan, isChosen, onChoose }) {
  const { name, terms, renewal } = describePlan(plan);
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      aria-label={`${name}, ${renewal}. ${terms}`}
      onPress={onChoose}
      style={[styles.plan, isChosen && styles.chosen]}
    >
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone="muted">
          {terms}
        </Text>
      </View>
      <Text variant="heading" style={styles.price}>
        {renewal}
      </Text>
    </Tap>
  );
}

export function Plans() {
  const { data: plans, error, isFetching, refetch } = useStorePlans();
  const step = usePurchaseStep();
  const [chosenId, setChosenId] = useState('');

  if (!plans) {
    return (
      <View style={styles.waiting}>
        {isFetching ? (
          <ActivityIndicator aria-label="Loading plans" color={colors.text} />
        ) : (
          <Banner
            message={describeStoreError(error, storeIsDown()) ?? storeIsDown()}
            action={{ label: 'Retry', onPress: refetch }}
          />
        )}
      </View>
    );
  }

  const chosen = plans.find((plan) => plan.id === chosenId) ?? plans[0];
  const { action, notice } = describePlan(chosen);
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isChosen={plan === chosen}
            onChoose={() => setChosenId(plan.id)}
          />
        ))}
      </View>
      <Button
        label={step?.phase === 'confirming' ? 'Confirming purchase' : action}
        busy={step !== undefined}
        onPress={() => buy(chosen.id)}
      />
      <Text variant="caption" tone="muted" style={styles.notice}>
        {notice}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { minHeight: 256, justifyContent: 'center' },
  plans: { gap: space.gap, marginBottom: 4 },
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    padding: 14,
    borderRadius: space.radius,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.text },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  price: { flexShrink: 1 },
  notice: { textAlign: 'center', marginTop: 4 },
});
