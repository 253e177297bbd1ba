import { passwordChecklist } from '@pg-booking/shared/rules/password';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { FormField, Icon, Text } from '@/components/ui';

interface NewPasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
}

/** A password box with a checklist that follows the typing. */
export function NewPasswordField<Values extends FieldValues, Output>(
  field: NewPasswordFieldProps<Values, Output>,
) {
  const password: string = useWatch({ control: field.control, name: field.name });
  return (
    <View className="gap-2">
      <FormField {...field} secureTextEntry autoComplete="new-password" />
      <View role="list" className="gap-1">
        {passwordChecklist(password).map(({ label, met }) => (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={`${label}: ${met ? 'done' : 'missing'}`}
            className="flex-row items-center gap-1"
          >
            <Icon
              name={met ? 'checkmark-circle' : 'ellipse-outline'}
              size={16}
              tone={met ? 'good' : 'muted'}
            />
            <Text variant="small" tone={met ? 'good' : 'muted'}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
