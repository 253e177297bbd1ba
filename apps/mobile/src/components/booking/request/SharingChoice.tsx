import { formatRupees } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { View } from 'react-native';
import { Card, Notice, Section, Text } from '@/components/ui';
import type { RoomChoice } from './useRoomChoice';

interface OptionProps {
  title: string;
  price: string;
  unit: string;
  bedsFree: number;
  selected: boolean;
  onPress: () => void;
}

function Option({ title, price, unit, bedsFree, ...card }: OptionProps) {
  const free = bedsFree ? `${plural(bedsFree, 'bed')} free` : 'Full';
  return (
    <Card
      {...card}
      label={`${title}, ${price} ${unit}, ${free}`}
      className="min-w-[47%] max-w-full grow gap-1"
    >
      <Text weight="semibold">{title}</Text>
      <Text variant="small" tone="muted">
        {`${price}\n${unit}`}
      </Text>
      <Text variant="small" weight="medium" tone={bedsFree ? 'brand' : 'danger'}>
        {free}
      </Text>
    </Card>
  );
}

export function SharingChoice({ choice }: { choice: RoomChoice }) {
  const unit = choice.type === 'day' ? 'a night' : 'a month';
  const priceOf = (rate: number) => `${formatRupees(rate)} ${unit}`;
  return (
    <Section title="Sharing">
      <View role="radiogroup" aria-label="Sharing type" className="flex-row flex-wrap gap-3">
        {choice.options.map(({ sharing, tiers, fromRate, bedsFree }) => (
          <Option
            key={sharing}
            title={sharingLabel(sharing)}
            price={`${tiers.length > 1 ? 'from ' : ''}${formatRupees(fromRate)}`}
            unit={unit}
            bedsFree={bedsFree}
            selected={sharing === choice.sharing}
            onPress={() => choice.pickSharing(sharing)}
          />
        ))}
      </View>
      {choice.tiers.length > 1 && (
        <>
          <Text weight="medium">Price tier</Text>
          <View role="radiogroup" aria-label="Price tier" className="flex-row flex-wrap gap-3">
            {choice.tiers.map(({ rate, label, bedsFree }) => (
              <Option
                key={rate}
                title={label || 'Regular'}
                price={formatRupees(rate)}
                unit={unit}
                bedsFree={bedsFree}
                selected={rate === choice.rate}
                onPress={() => choice.pickRate(rate)}
              />
            ))}
          </View>
        </>
      )}
      {choice.mixesTiers ? (
        <Notice
          tone="caution"
          message={`No one tier has enough beds, so each bed is priced at ${priceOf(choice.rate)}.`}
        />
      ) : choice.missedRate ? (
        <Notice
          tone="caution"
          message={`The ${formatRupees(choice.missedRate)} tier has too few beds then, so the price is ${priceOf(choice.rate)}.`}
        />
      ) : null}
    </Section>
  );
}
