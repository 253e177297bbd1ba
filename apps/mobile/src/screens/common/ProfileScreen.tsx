import { formatPhone } from '@pg-booking/shared/rules/phone';
import type { User } from '@pg-booking/shared/schemas/accounts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { NotificationBell } from '@/components/common/NotificationBell';
import { ListRow, Pill, QueryView, Screen, Text, useConfirm } from '@/components/ui';
import { signOut } from '@/services/signOut';
import { useMeQuery } from '@/store/accountsApi';
import { NameSheet } from './profile/NameSheet';
import { ProfilePhoto } from './profile/ProfilePhoto';

function Details({ user }: { user: User }) {
  const navigation = useNavigation();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <>
      <View className="items-center gap-1">
        <ProfilePhoto user={user} />
        {user.name ? (
          <Text variant="section" className="mt-2 max-w-full text-center">
            {user.name}
          </Text>
        ) : null}
        <Text tone="muted">{formatPhone(user.phone)}</Text>
        {user.ownerVerified && (
          <View>
            <Pill tone="good" icon="shield-checkmark" label="Verified owner" />
          </View>
        )}
      </View>
      <View className="-mb-3 border-b border-line pb-3">
        <ListRow
          icon="person-outline"
          title={user.name ? 'Change name' : 'Add your name'}
          onPress={() => setRenaming(true)}
        />
        <ListRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="notifications-outline"
          title="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </View>
      <NameSheet name={user.name} open={isRenaming} onClose={() => setRenaming(false)} />
    </>
  );
}

export function ProfileScreen() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const me = useMeQuery();

  async function confirmSignOut() {
    const message = 'What is saved on this device for offline reading will be removed.';
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Yes, sign out' })) await signOut();
  }

  return (
    <Screen tab title="Profile" right={<NotificationBell />}>
      <QueryView query={me}>{(user) => <Details user={user} />}</QueryView>
      <View>
        <ListRow
          icon="chatbubble-outline"
          title="Write to support"
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About and privacy"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow icon="log-out-outline" title="Sign out" onPress={confirmSignOut} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}
