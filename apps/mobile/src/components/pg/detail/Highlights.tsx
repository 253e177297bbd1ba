import { formatRupees } from '@pg-booking/shared/rules/money';
import { bedsFreeIn } from '@pg-booking/shared/rules/pgText';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';

function Highlight({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View accessible className="grow gap-0.5 rounded-xl bg-brand-tint px-3 py-2.5">
      <Icon name={icon} tone="brand" />
      <Text variant="small" weight="semibold" tone="brand">
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** What seekers and their parents ask first. */
export function Highlights({ pg }: { pg: PgDetail }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Highlight icon="bed-outline" label="Beds free" value={String(bedsFreeIn(pg))} />
      {pg.allowsMonth && (
        <>
          <Highlight
            icon="wallet-outline"
            label="Deposit"
            value={pg.deposit > 0 ? formatRupees(pg.deposit) : 'None'}
          />
          <Highlight
            icon="restaurant-outline"
            label="Food"
            value={pg.foodIncluded ? 'In rent' : 'Not in rent'}
          />
        </>
      )}
    </View>
  );
}
