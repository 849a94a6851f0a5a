import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { AccessNotice } from '../../domain/people';
import { Banner, Button, Screen, Text, toast } from '../components';
import { toFailure } from '../modules/api';
import { refreshSession, selectAccount, selectStoreId, useUser } from '../modules/session';
import { AccountButton } from '../modules/settings';
import { store, useAppSelector } from '../modules/state';

const EXPLANATIONS: Record<AccessNotice['kind'], (store: string | null) => [string, string]> = {
  removed: (name) => [
    `You were removed from ${name}`,
    'If that is a mistake, ask the owner to invite you again.',
  ],
  storeClosed: (name) => [`${name} has closed`, 'Its owner closed the store for good.'],
  inviteExpired: (name) => [
    `Your invite to ${name} has expired`,
    'Invites last seven days. Ask the owner to send it again.',
  ],
  inviteRevoked: (name) => [
    `Your invite to ${name} was revoked`,
    'If that is a mistake, ask the owner to invite you again.',
  ],
  emailUnverified: () => [
    'Verify your email to accept your invite',
    'An invite is waiting for this address. Confirm the address, then sign in again.',
  ],
};

/** Tells someone why they are in no store, before offering them one of their own. */
export function WelcomeScreen() {
  const navigation = useNavigation();
  const { email } = useUser();
  const notices = useAppSelector((state) => selectAccount(state).notices);
  const [checking, setChecking] = useState(false);

  async function checkAgain() {
    setChecking(true);
    try {
      await refreshSession();
      if (!selectStoreId(store.getState())) toast('No new invite yet');
    } catch (error) {
      toast(toFailure(error).message, { tone: 'danger' });
    }
    setChecking(false);
  }

  return (
    <Screen
      title="You’re not in a store"
      subtitle={email}
      width="form"
      actions={<AccountButton />}
      footer={
        <>
          <Button label="Check for a new invite" size="main" busy={checking} onPress={checkAgain} />
          <Button
            label="Set up my own store"
            variant="outline"
            onPress={() => navigation.navigate('NewStore')}
          />
        </>
      }
    >
      {notices.map(({ kind, storeName }, index) => {
        const [title, message] = EXPLANATIONS[kind](storeName);
        return <Banner key={index} tone="warning" soft title={title} message={message} />;
      })}
      <Text color="quiet">You join a store as soon as its owner invites this address.</Text>
    </Screen>
  );
}
