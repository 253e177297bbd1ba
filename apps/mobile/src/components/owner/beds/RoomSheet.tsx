import { formatDay } from '@pg-booking/shared/rules/dates';
import { plural } from '@pg-booking/shared/rules/text';
import type { GridRoom, Occupant } from '@pg-booking/shared/schemas/residents';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, ListRow, Sheet, Text, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLiftBlockMutation } from '@/store/bedsApi';
import { BlockSheet } from './BlockSheet';
import { MoveSheet } from './MoveSheet';

function describe({ beds, state, startsOn, endsOn, bookingId }: Occupant) {
  const start = `${state === 'arriving' ? 'from' : 'since'} ${formatDay(startsOn)}`;
  return `${plural(beds, 'bed')}${bookingId ? '' : ' blocked'} ${start}${endsOn ? `, until ${formatDay(endsOn)}` : ''}`;
}

type Task = { kind: 'block' } | { kind: 'move'; bookingId: string };

interface RoomSheetProps {
  pgId: string;
  room: GridRoom;
  open: boolean;
  onClose: () => void;
}

export function RoomSheet({ pgId, room, open, onClose }: RoomSheetProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [liftBlock, lifting] = useLiftBlockMutation();
  const [task, setTask] = useState<Task>();
  const endTask = () => setTask(undefined);

  const leaveFor = (go: () => void) => () => {
    onClose();
    go();
  };

  function actionsFor({ id, bookingId, name }: Occupant) {
    const common = { small: true, variant: 'outline', className: 'grow' } as const;
    if (!bookingId) {
      const lift = () =>
        liftBlock({ params: { id: pgId, blockId: id } })
          .unwrap()
          .catch(toast.error);
      return (
        <Button {...common} label="Unblock" busy={lifting.isLoading} disabled={isOffline} onPress={lift} />
      );
    }
    return (
      <>
        <Button
          {...common}
          label="Open stay"
          accessibilityLabel={`Open stay of ${name}`}
          onPress={leaveFor(() => navigation.navigate('RequestReview', { id: bookingId }))}
        />
        <Button
          {...common}
          label="Move"
          accessibilityLabel={`Move ${name}`}
          disabled={isOffline}
          onPress={() => setTask({ kind: 'move', bookingId })}
        />
      </>
    );
  }

  return (
    <>
      <Sheet open={open} onClose={onClose} title={`Room ${room.number}`}>
        {room.occupants.length === 0 && <Text tone="muted">Nobody is in this room.</Text>}
        {room.occupants.map((occupant) => (
          <View key={occupant.id} className="gap-1 border-b border-line pb-4">
            <ListRow
              icon={occupant.bookingId ? 'person-outline' : 'construct-outline'}
              title={occupant.name || 'Guest'}
              subtitle={describe(occupant)}
            />
            <View className="flex-row flex-wrap gap-3">{actionsFor(occupant)}</View>
          </View>
        ))}
        {room.free > 0 && (
          <Button
            label="Add a resident here"
            onPress={leaveFor(() => navigation.navigate('AddResident', { pgId, roomId: room.id }))}
          />
        )}
        {room.free + room.leaving > 0 && (
          <Button
            variant="secondary"
            label="Block beds for repairs"
            disabled={isOffline}
            onPress={() => setTask({ kind: 'block' })}
          />
        )}
      </Sheet>
      {task?.kind === 'move' && <MoveSheet booking={{ id: task.bookingId }} onClose={endTask} />}
      {task?.kind === 'block' && <BlockSheet pgId={pgId} room={room} onClose={endTask} />}
    </>
  );
}
