import type { Tier } from '@pg-booking/shared/rules/bedsFree';
import { formatDay } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { bedsFreeIn, bedsFreshness, RATE_UNITS } from '@pg-booking/shared/rules/pgText';
import { plural } from '@pg-booking/shared/rules/text';
import type { SharingType } from '@pg-booking/shared/schemas/beds';
import { sharingLabel, type StayType } from '@pg-booking/shared/schemas/kinds';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { View } from 'react-native';
import { Card, Icon, Notice, Pill, Section, Text } from '@/components/ui';

interface TierRowsProps {
  tiers: Tier[];
  stay: StayType;
  /** The count in the card's corner, which a lone price need not repeat. */
  shownFree: number;
}

function TierRows({ tiers, stay, shownFree }: TierRowsProps) {
  return tiers.map(({ rate, label, bedsFree }) => (
    <View key={rate} className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="small" tone="muted" className="shrink">
        <Text weight="semibold" tone="brand">
          {formatRupees(rate)}
        </Text>{' '}
        {RATE_UNITS[stay]}
        {label && ` · ${label}`}
      </Text>
      {(tiers.length > 1 || bedsFree !== shownFree) && (
        <Text variant="small" tone="muted">{`${bedsFree} free${stay === 'day' ? ' tonight' : ''}`}</Text>
      )}
    </View>
  ));
}

function SharingCard({ pg, type }: { pg: PgDetail; type: SharingType }) {
  const bedsFree = bedsFreeIn(pg, [type]);
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="cardTitle">{sharingLabel(type.sharing)}</Text>
        <Pill
          label={bedsFree > 0 ? `${plural(bedsFree, 'bed')} free` : 'Full'}
          tone={bedsFree > 0 ? 'good' : 'quiet'}
        />
      </View>
      {pg.allowsMonth && <TierRows tiers={type.monthTiers} stay="month" shownFree={bedsFree} />}
      {pg.allowsDay && <TierRows tiers={type.dayTiers} stay="day" shownFree={bedsFree} />}
      {type.nextOpen && (
        <View className="flex-row items-center gap-2 border-t border-line pt-3">
          <Icon name="calendar-outline" size={16} tone="brand" />
          <Text
            variant="small"
            weight="medium"
            tone="brand"
            className="flex-1"
          >{`${plural(type.nextOpen.beds, 'bed')} from ${formatDay(type.nextOpen.on, 'D MMMM')}`}</Text>
        </View>
      )}
    </Card>
  );
}

export function SharingTypes({ pg }: { pg: PgDetail }) {
  const { when, isStale } = bedsFreshness(pg.bedsUpdatedAt, pg.today);
  if (pg.sharingTypes.length === 0) return null;
  return (
    <Section title="Rooms and prices">
      {isStale ? (
        <Notice
          tone="caution"
          message={`The owner last updated these beds ${when}, so the counts may be out of date. Call before you plan around them.`}
        />
      ) : (
        <Text variant="small" tone="muted">{`Prices are for one bed. Beds updated ${when}.`}</Text>
      )}
      {pg.sharingTypes.map((type) => (
        <SharingCard key={type.sharing} pg={pg} type={type} />
      ))}
    </Section>
  );
}
