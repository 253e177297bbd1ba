import { FormField } from '@/components/ui';
import type { StepProps } from './form';

export const NameStep = ({ control }: StepProps) => (
  <FormField
    control={control}
    name="legalName"
    label="Legal name"
    hint="Exactly as it is on your ID."
    autoComplete="name"
    autoCapitalize="words"
  />
);
