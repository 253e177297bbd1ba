import { useController, useFormState, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { ChipGroup, type ChoiceProps } from './Chip';
import { DateField } from './DateField';
import type { DateFieldProps } from './dateFieldProps';
import { Field, RupeeField, type FieldProps, type RupeeFieldProps } from './Field';
import { Notice } from './Notice';
import { Stepper, type StepperProps } from './Stepper';
import { Text } from './Text';

type Bound<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
};

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<FieldProps, Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormRupeeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<RupeeFieldProps, Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <RupeeField
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
  );
}

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<StepperProps, Values, Output>) {
  const { field } = useController({ control, name });
  return <Stepper value={field.value} onChange={field.onChange} {...props} />;
}

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ChoiceProps<unknown>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <ChipGroup value={field.value} onChange={field.onChange} {...props} />
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}

/** Shows a failed save that belongs to no one field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
