import { useState } from 'react';
import { Prompt } from '../components/Paper';
import { Text } from '../components/Text';
import { useNote } from '../services/account/note';
import { useHasUnsentSettings } from '../services/account/settings';
import { signOut } from '../services/account/signIn';

/**
 * Signs out, but asks first if that would lose something that only this phone has.
 * @param {{ children: (onPress: () => void) => import('react').ReactNode }} props Draws the button.
 */
export function SignOut({ children }) {
  const [isAsking, setAsking] = useState(false);
  const hasDraft = useNote().status === 'draft';
  const wouldLose = useHasUnsentSettings() || hasDraft;
  const stay = () => setAsking(false);
  return (
    <>
      {children(wouldLose ? () => setAsking(true) : signOut)}
      {isAsking && (
        <Prompt
          visible
          title={wouldLose ? 'Sign out without saving?' : 'Sign out?'}
          onDismiss={stay}
          actions={[
            { label: 'Stay', onPress: stay },
            { label: 'Sign out', onPress: signOut, destructive: true },
          ]}
        >
          <Text variant="small" tone="muted">
            {wouldLose
              ? 'Some of your changes have not reached your account yet, and would be lost.'
              : 'Your changes have now been saved.'}
          </Text>
        </Prompt>
      )}
    </>
  );
}
