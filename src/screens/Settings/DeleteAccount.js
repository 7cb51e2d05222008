import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Prompt } from '../../components/Paper';
import { Text } from '../../components/Text';
import { deleteAccount } from '../../services/account/signIn';
import { messageOf } from '../../services/api';
import { Item } from './parts';

export function DeleteAccount() {
  const [isAsking, setAsking] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: deleteAccount });

  function close() {
    setAsking(false);
    reset();
  }

  return (
    <>
      <Item label="Delete account" destructive onPress={() => setAsking(true)} />
      <Prompt
        visible={isAsking}
        title="Delete your account?"
        onDismiss={close}
        actions={[
          { label: 'Cancel', onPress: close },
          { label: 'Delete', onPress: mutate, destructive: true, disabled: isPending },
        ]}
      >
        <Text variant="small" tone="muted">
          Your places, settings and briefings are erased for good.
        </Text>
        <Text variant="strong">Billing continues until you cancel the subscription in the App Store.</Text>
        {error && <Banner message={`Your account was not deleted. ${messageOf(error)}`} />}
      </Prompt>
    </>
  );
}
