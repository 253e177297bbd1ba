import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import type { GridRoom } from '@pg-booking/shared/schemas/residents';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { BedMark, type BedState } from './BedMarks';

export function RoomTile({ room, onPress }: { room: GridRoom; onPress: () => void }) {
  const { number, beds, free, leaving, blocked } = room;
  const counts: [BedState, number][] = [
    ['taken', Math.max(0, beds - free - leaving - blocked)],
    ['leaving', leaving],
    ['blocked', blocked],
    ['free', free],
  ];
  const marks = counts.flatMap(([state, count]) => Array<BedState>(count).fill(state));
  const spoken = counts.filter(([, count]) => count).map(([state, count]) => `${count} ${state}`);
  return (
    <Card label={`Room ${number}, ${spoken.join(', ')}`} onPress={onPress} className="grow gap-1">
      <Text variant="cardTitle" numberOfLines={1}>
        {number}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {[sharingLabel(room.sharing), room.label].filter(Boolean).join(' · ')}
      </Text>
      <View className="flex-row flex-wrap gap-1 pt-1">
        {marks.map((state, at) => (
          <BedMark key={at} state={state} />
        ))}
      </View>
    </Card>
  );
}
