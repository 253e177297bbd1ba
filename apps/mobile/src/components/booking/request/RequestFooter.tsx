import { toApiError } from '@pg-booking/client';
import type { NewBooking } from '@pg-booking/shared/schemas/bookings';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Footer, Notice, Text } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useSession } from '@/hooks/useSession';
import { useMeQuery } from '@/store/accountsApi';
import { useRequestBookingMutation } from '@/store/bookingsApi';
import { NameSheet } from './NameSheet';

interface RequestFooterProps {
  /** The request as it stands, or what it still lacks. */
  request: NewBooking | string;
  price: string;
  caption: string;
  /** What to offer after the server finds too few beds. */
  alternatives?: () => ReactNode;
}

export function RequestFooter({ request, price, caption, alternatives }: RequestFooterProps) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOffline = useIsOffline();
  const { data: me } = useMeQuery(undefined, { skip: !useSession().isSignedIn });
  const [requestBooking, { isLoading }] = useRequestBookingMutation();
  const { idempotencyKey, renewKey } = useIdempotencyKey();
  const [isAskingName, setAskingName] = useState(false);
  const [refusal, setRefusal] = useState<{ about: string; message: string; code?: string }>();

  // A refusal stays until the seeker changes the request. The rate is left out, since it changes by itself.
  const about = JSON.stringify(request, (field, value: unknown) => (field === 'rate' ? undefined : value));
  const problem = refusal?.about === about ? refusal : undefined;

  async function send() {
    setAskingName(false);
    if (typeof request === 'string') return setRefusal({ about, message: request });
    try {
      const { id } = await requestBooking({ body: request, idempotencyKey }).unwrap();
      navigation.dispatch(StackActions.replace('BookingDetail', { id }));
    } catch (error) {
      const { code, message } = toApiError(error);
      if (code === 'idempotency_key_reused') renewKey();
      setRefusal({ about, code, message });
    }
  }

  const sendAsUser = requireSignIn(() => (me?.name === '' ? setAskingName(true) : send()));
  const wasLost = problem?.code === 'unreachable' || problem?.code === 'timed_out';

  return (
    <Footer>
      {problem && <Notice tone="danger" message={problem.message} />}
      {problem?.code === 'not_enough_beds' && alternatives?.()}
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <View className="max-w-full grow-[9]">
          <Text variant="cardTitle" weight="semibold" aria-live="polite">
            {price}
          </Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        </View>
        <Button
          label={wasLost ? 'Retry' : 'Submit request'}
          className="grow"
          busy={isLoading}
          disabled={isOffline}
          onPress={typeof request === 'string' ? send : sendAsUser}
        />
      </View>
      <NameSheet open={isAskingName} onClose={() => setAskingName(false)} onSaved={send} />
    </Footer>
  );
}
