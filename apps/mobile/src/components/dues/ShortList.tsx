import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';

const SHOWN_AT_FIRST = 6;

/** The first rows, or with `fromEnd` the last, and a button for the rest. */
export function ShortList({ rows, fromEnd }: { rows: ReactElement[]; fromEnd?: boolean }) {
  const [showsAll, setShowsAll] = useState(false);
  if (showsAll || rows.length <= SHOWN_AT_FIRST) return <View>{rows}</View>;
  return (
    <View>
      {fromEnd ? rows.slice(-SHOWN_AT_FIRST) : rows.slice(0, SHOWN_AT_FIRST)}
      <Button variant="link" label={`Show all ${rows.length}`} onPress={() => setShowsAll(true)} />
    </View>
  );
}
