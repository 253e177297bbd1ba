import { plural } from '@pg-booking/shared/rules/text';
import type { AddressCheck } from '@pg-booking/shared/schemas/verification';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, ListRow } from '@/components/ui';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useVerificationQuery } from '@/store/verificationApi';
import { STANDINGS } from './verification/standing';
import { StandingSummary } from './verification/StandingSummary';

function addressNews(checks: AddressCheck[]) {
  const count = (status: AddressCheck['status']) => checks.filter((check) => check.status === status).length;
  if (count('changesNeeded')) return `Send another address proof for ${plural(count('changesNeeded'), 'PG')}`;
  if (count('waiting')) return `${plural(count('waiting'), 'address', 'addresses')} waiting for a check`;
  return undefined;
}

export function VerificationCard() {
  const navigation = useNavigation();
  const query = useVerificationQuery();
  useRefetchOnFocus(query);
  const verification = query.data;
  const open = () => navigation.navigate('OwnerVerification');
  if (!verification)
    return query.isError ? (
      <Button small variant="outline" label="Your verification did not load. Retry" onPress={query.refetch} />
    ) : null;

  if (verification.status === 'verified')
    return (
      <ListRow
        icon="shield-checkmark-outline"
        tone="brand"
        title="Verified owner"
        subtitle={addressNews(verification.addressChecks)}
        onPress={open}
      />
    );

  const needsOwner = verification.status === 'notSent' || verification.status === 'changesNeeded';
  return (
    <Card className="gap-3">
      <StandingSummary {...verification} />
      <Button
        small
        variant={needsOwner ? 'primary' : 'outline'}
        label={STANDINGS[verification.status].action}
        onPress={open}
      />
    </Card>
  );
}
