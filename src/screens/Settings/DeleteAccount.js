import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Prompt } from '../../components/Paper';
import { Text } from '../../components/Text';
import { colors } from '../../components/theme';
import { deleteAccount } from '../../services/account/deleteAccount';
import { useAccount } from '../../services/account/useAccount';
import { billersOf, billingAfterDeletion } from '../../services/contract/standing.js';
import { Item } from '../../components/Section';

export function DeleteAccount() {
  const [isAsking, setAsking] = useState(false);
  const entitlement = useAccount()?.entitlement;
  const billing = entitlement && billingAfterDeletion(billersOf(entitlement));
  const close = () => setAsking(false);
  // The outcome is told on the screen behind, where a Cancel cannot seem to undo it.
  const { mutate, isPending } = useMutation({ mutationFn: deleteAccount, onSettled: close });
  const actions = [
    { label: 'Cancel', onPress: close },
    { label: 'Delete', onPress: mutate, destructive: true },
  ];

  return (
    <>
      <Item label="Delete account" destructive onPress={() => setAsking(true)} />
      {/* A request that has left cannot be called back, so the dialog cannot be closed while it runs. */}
      <Prompt
        visible={isAsking}
        title="Delete your account?"
        onDismiss={isPending ? undefined : close}
        actions={isPending ? [] : actions}
      >
        <Text variant="small" tone="muted">
          Your places, plans, settings and note are erased for good.
        </Text>
        {billing && <Text variant="strong">{billing}</Text>}
        {isPending && (
          <View role="status" style={styles.progress}>
            <ActivityIndicator aria-hidden color={colors.text} />
            <Text style={styles.words}>Deleting your account…</Text>
          </View>
        )}
      </Prompt>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 44 },
  words: { flex: 1 },
});
