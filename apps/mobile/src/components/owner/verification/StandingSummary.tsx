import { VERIFICATION_LABELS, type Verification } from '@pg-booking/shared/schemas/verification';
import { View } from 'react-native';
import { Notice, Pill, Text } from '@/components/ui';
import { STANDINGS } from './standing';

export function StandingSummary({ status, reason }: Verification) {
  const { tone, nextStep } = STANDINGS[status];
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="cardTitle">Verification</Text>
        <Pill label={VERIFICATION_LABELS[status]} tone={tone} />
      </View>
      {reason ? <Notice tone={tone} message={reason} /> : null}
      <Text variant="small" tone="muted">
        {nextStep}
      </Text>
    </View>
  );
}
