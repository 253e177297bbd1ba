import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Problem } from '@/components/owner/wizard/Problem';
import { Checkbox } from '@/components/ui';
import type { StepProps } from './form';
import { SentDetails } from './SentDetails';

export function SummaryStep({ control }: StepProps) {
  const [legalName, id, address] = useWatch({ control, name: ['legalName', 'id', 'address'] });
  const { field, fieldState } = useController({ control, name: 'noBrokerage' });
  return (
    <>
      <SentDetails legalName={legalName} id={id} address={address} />
      <View className="gap-1">
        <Checkbox
          label="I own or run this PG, and I will charge no brokerage."
          value={field.value}
          onChange={field.onChange}
        />
        <Problem message={fieldState.error?.message} />
      </View>
    </>
  );
}
