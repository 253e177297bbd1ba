import { COLORS } from '@pg-booking/shared/theme';
import { Switch, View } from 'react-native';

const TRACK = { true: COLORS.brand.fill, false: COLORS.line.field };

/** Only shows the state: the row around it takes the tap and speaks to screen readers. */
export function SwitchMark({ isOn }: { isOn: boolean }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={isOn} trackColor={TRACK} ios_backgroundColor={TRACK.false} thumbColor={COLORS.page} />
    </View>
  );
}
