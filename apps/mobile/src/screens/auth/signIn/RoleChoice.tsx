import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';

const ROLES = [
  { role: 'seeker', icon: 'search-outline', title: 'Find a PG', line: 'By the day or month' },
  { role: 'owner', icon: 'business-outline', title: 'List my PG', line: 'For PG owners' },
] as const;

type SignUpRole = (typeof ROLES)[number]['role'];

export function RoleChoice({
  value,
  onChange,
}: {
  value?: SignUpRole;
  onChange: (role: SignUpRole) => void;
}) {
  return (
    <View role="radiogroup" aria-label="I want to" className="flex-row gap-3">
      {ROLES.map(({ role, icon, title, line }) => (
        <Card
          key={role}
          label={title}
          selected={value === role}
          onPress={() => onChange(role)}
          className="flex-1 gap-1"
        >
          <View className="flex-row justify-between">
            <Icon name={icon} size={24} tone="brand" />
            {value === role && <Icon name="checkmark-circle" tone="brand" />}
          </View>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" tone="muted">
            {line}
          </Text>
        </Card>
      ))}
    </View>
  );
}
