import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { SwitchRow, Text, type IconName } from '@/components/ui';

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
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
    </>
  );
}
