import { useState, type ComponentProps, type ComponentType } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, ListRow, Text } from '@/components/ui';
import type { StepProps } from './wizard';

/** The list scrolls with its step, so a hostel's hundreds of rooms are drawn a batch at a time. */
const BATCH = 50;

export interface RecordSheetProps<Item> extends StepProps {
  /** Absent when a new one is being added. */
  record?: Item;
  onClose: () => void;
}

interface RecordListProps<Item> extends StepProps {
  records: Item[];
  addLabel: string;
  total: string;
  empty: ComponentProps<typeof EmptyState>;
  rowOf: (record: Item) => { title: string; subtitle: string };
  EditSheet: ComponentType<RecordSheetProps<Item>>;
}

/** A PG's rooms or wardens, each added and edited in a sheet that saves at once. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { pg, records, addLabel, total, empty, rowOf, EditSheet } = props;
  const [editing, setEditing] = useState<{ record?: Item }>();
  const [shown, setShown] = useState(BATCH);
  return (
    <>
      <Button variant="outline" icon="add" label={addLabel} onPress={() => setEditing({})} />
      {records.length === 0 ? (
        <EmptyState {...empty} />
      ) : (
        <View>
          <Text variant="small" tone="muted">
            {total}
          </Text>
          {records.slice(0, shown).map((record) => (
            <ListRow
              key={record.id}
              icon={empty.icon}
              {...rowOf(record)}
              onPress={() => setEditing({ record })}
            />
          ))}
          {records.length > shown && (
            <Button variant="link" label="Show more" onPress={() => setShown(shown + BATCH)} />
          )}
        </View>
      )}
      {editing && <EditSheet pg={pg} record={editing.record} onClose={() => setEditing(undefined)} />}
    </>
  );
}
