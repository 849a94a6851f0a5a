import { StyleSheet } from 'react-native';
import type { Member } from '../../../domain/people';
import { Badge, Column, confirm, IconButton, Row, space, Text, toast } from '../../components';
import { useOnline } from '../api';
import { showFailure } from '../feedback';
import { useUser } from '../session';
import { useRemoveMemberMutation } from './staffApi';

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
      .then(() => toast(`${displayName} was removed`), showFailure);
  }

  return (
    <Row style={styles.row}>
      <Column gap="xxs" grow>
        <Row wrap>
          <Text preset="strong" style={styles.name}>
            {isMe ? `${displayName} (you)` : displayName}
          </Text>
          <Badge label={role === 'owner' ? 'Owner' : 'Staff'} filled={role === 'owner'} />
        </Row>
        <Text preset="caption" color="quiet">
          {email}
        </Text>
      </Column>
      {role !== 'owner' && (
        <IconButton
          icon="account-remove-outline"
          tone="danger"
          label={`Remove ${email}`}
          busy={isLoading}
          disabled={!online}
          onPress={askThenRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.md },
  name: { flexShrink: 1, maxWidth: '100%' },
});
