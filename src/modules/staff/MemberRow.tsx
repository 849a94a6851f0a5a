import { StyleSheet, View } from 'react-native';
import type { Member } from '../../../domain/people';
import { Badge, confirm, IconButton, ListRow, radius, Text, toast, useTheme } from '../../components';
import { useOnline } from '../api';
import { useUser } from '../session';
import { report } from './report';
import { useRemoveMemberMutation } from './staffApi';

function Initial({ name }: { name: string }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.sunken }]}>
      <Text preset="heading" maxFontSizeMultiplier={1}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

export function MemberRow({ storeId, member }: { storeId: string; member: Member }) {
  const { userId, displayName, email, role } = member;
  const [remove, { isLoading }] = useRemoveMemberMutation();
  const online = useOnline();
  const isMe = useUser().id === userId;

  async function askThenRemove() {
    const sure = await confirm({
      title: `Remove ${displayName}?`,
      message: `${email} is signed out of this store at once, and gets no more of its orders. You can invite them again later.`,
      action: 'Remove',
      tone: 'danger',
    });
    if (!sure) return;
    await remove({ storeId, id: userId })
      .unwrap()
      .then(() => toast(`${displayName} was removed`), report);
  }

  return (
    <ListRow
      leading={<Initial name={displayName} />}
      title={isMe ? `${displayName} (you)` : displayName}
      subtitle={email}
      trailing={<Badge label={role === 'owner' ? 'Owner' : 'Staff'} filled={role === 'owner'} />}
      action={
        role !== 'owner' && (
          <IconButton
            icon="account-remove-outline"
            tone="danger"
            label={`Remove ${email}`}
            busy={isLoading}
            disabled={!online}
            onPress={askThenRemove}
            style={styles.remove}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  remove: { marginLeft: -12 },
});
