import type { User } from '@pg-booking/shared/schemas/accounts';
import { notificationKind, type NotificationKind } from '@pg-booking/shared/schemas/kinds';
import { useEffect, useState } from 'react';
import { AppState, Linking, View } from 'react-native';
import { alerts } from '@/components/common/alerts';
import { Button, Notice, QueryView, Screen, SwitchRow, Text, toast } from '@/components/ui';
import { NOTIFICATION_KINDS } from '@/constants/notificationKinds';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMeQuery, useUpdateMeMutation } from '@/store/accountsApi';

function Switches({ user }: { user: User }) {
  const isOffline = useIsOffline();
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const [chosen, setChosen] = useState<NotificationKind[]>();
  const muted = chosen ?? user.mutedKinds;

  async function choose(kind: NotificationKind, isOn: boolean) {
    const mutedKinds = isOn ? muted.filter((other) => other !== kind) : [...muted, kind];
    setChosen(mutedKinds);
    const { error } = await updateMe({ body: { mutedKinds } });
    if (!error) return;
    setChosen(muted);
    toast.error(error);
  }

  return (
    <View>
      {notificationKind.options.map((kind) => {
        const { onlyFor = user.role, ...row } = NOTIFICATION_KINDS[kind];
        return (
          onlyFor === user.role && (
            <SwitchRow
              key={kind}
              {...row}
              value={!muted.includes(kind)}
              disabled={isOffline}
              onChange={(isOn) => isLoading || choose(kind, isOn)}
            />
          )
        );
      })}
    </View>
  );
}

function BlockedNotice() {
  const [isBlocked, setBlocked] = useState(false);
  useEffect(() => {
    const check = () => void alerts.isBlocked().then(setBlocked);
    check();
    // The user comes back from the phone's settings.
    const appState = AppState.addEventListener('change', check);
    return () => appState.remove();
  }, []);
  if (!isBlocked) return null;
  return (
    <Notice tone="caution" message="Your phone is blocking this app’s alerts.">
      <Button small variant="outline" label="Open phone settings" onPress={() => Linking.openSettings()} />
    </Notice>
  );
}

export function NotificationSettingsScreen() {
  const me = useMeQuery();
  const advice =
    me.data?.role === 'owner'
      ? 'Open it daily: a request closes after 48 hours without an answer.'
      : 'Open it to see whether an owner has answered.';
  return (
    <Screen title="Notification settings">
      <Text tone="muted">Choose what raises an alert. Everything still appears under the bell.</Text>
      <BlockedNotice />
      <QueryView query={me}>{(user) => <Switches user={user} />}</QueryView>
      <Notice message={`Updates arrive while the app is open. ${advice}`} />
    </Screen>
  );
}
