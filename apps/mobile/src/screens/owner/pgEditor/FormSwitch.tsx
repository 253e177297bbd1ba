import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Problem } from '@/components/owner/wizard/Problem';
import { SwitchRow, type IconName } from '@/components/ui';

interface FormSwitchProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  title: string;
  icon: IconName;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: FormSwitchProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <SwitchRow {...row} value={field.value} onChange={field.onChange} />
      <Problem message={fieldState.error?.message} />
    </>
  );
}
