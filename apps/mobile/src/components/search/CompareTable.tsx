import { formatRupees } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import { GENDER_LABELS, sharingLabel } from '@pg-booking/shared/schemas/kinds';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { useNavigation } from '@react-navigation/native';
import { Pressable, ScrollView, View } from 'react-native';
import { Photo, Text } from '@/components/ui';
import { useDistanceLabel } from '@/hooks/useSearch';

type Row = [label: string, cell: (pg: PgDetail) => string];

function lowestRate(pg: PgDetail, tiers: 'dayTiers' | 'monthTiers', sharing?: number) {
  const types = pg.sharingTypes.filter((type) => sharing === undefined || type.sharing === sharing);
  const rates = types.flatMap((type) => type[tiers].map(({ rate }) => rate));
  return rates.length > 0 ? Math.min(...rates) : undefined;
}

const priceOrNone = (rate: number | undefined, extra = 0) =>
  rate ? formatRupees(rate + extra) : 'Not offered';
const includedOrExtra = (isIncluded: boolean) => (isIncluded ? 'In the rent' : 'Not in the rent');

const FACTS: Row[] = [
  ['Day stay, a night', (pg) => priceOrNone(lowestRate(pg, 'dayTiers'))],
  ['To move in: lowest rent and deposit', (pg) => priceOrNone(lowestRate(pg, 'monthTiers'), pg.deposit)],
  ['Beds free tonight', (pg) => String(pg.sharingTypes.reduce((total, type) => total + type.bedsFree, 0))],
  ['Rating', (pg) => (pg.ratingCount > 0 ? `${pg.ratingAvg.toFixed(1)} (${pg.ratingCount})` : 'New')],
  ['For', (pg) => GENDER_LABELS[pg.gender]],
  ['Food', (pg) => includedOrExtra(pg.foodIncluded)],
  ['Electricity', (pg) => includedOrExtra(pg.electricityIncluded)],
  ['Gate time', (pg) => pg.gateTime],
  ['Visitors', (pg) => pg.visitors],
  ['Notice', (pg) => (pg.allowsMonth ? plural(pg.noticeDays, 'day') : '')],
  ['Amenities', (pg) => [...pg.amenities].sort().join('\n')],
  ['House rules', (pg) => pg.houseRules],
];

export function CompareTable({ pgs }: { pgs: PgDetail[] }) {
  const navigation = useNavigation();
  const distanceTo = useDistanceLabel();
  const sharings = [...new Set(pgs.flatMap((pg) => pg.sharingTypes.map(({ sharing }) => sharing)))].sort();
  const rows: Row[] = [
    ...sharings.map((sharing): Row => [
      `${sharingLabel(sharing)}, a month`,
      (pg) => priceOrNone(lowestRate(pg, 'monthTiers', sharing)),
    ]),
    ...(distanceTo ? [['Distance', distanceTo] satisfies Row] : []),
    ...FACTS.filter(([, cell]) => pgs.some(cell)),
  ];

  return (
    <>
      <View className="flex-row gap-3 border-b border-line px-6 pb-3">
        {pgs.map(({ id, name, photoUrls: [photo] }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`Open ${name}`}
            onPress={() => navigation.navigate('PgDetail', { id })}
            className="flex-1 gap-2 active:opacity-70"
          >
            <Photo url={photo && thumbnailOf(photo)} className="h-20 rounded-xl" />
            <Text variant="small" weight="semibold" tone="brand" numberOfLines={3}>
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
      <ScrollView className="flex-1" contentContainerClassName="px-6 pb-8">
        {rows.map(([label, cell]) => (
          <View key={label} className="gap-1 border-b border-well py-3">
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <View className="flex-row gap-3">
              {pgs.map((pg) => (
                <Text
                  key={pg.id}
                  variant="small"
                  weight="medium"
                  aria-label={`${pg.name}: ${cell(pg) || 'Not stated'}`}
                  className="flex-1"
                >
                  {cell(pg) || 'Not stated'}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </>
  );
}
