import { cityName } from '@pg-booking/shared/places/cities';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import type { OwnerPg } from '@pg-booking/shared/schemas/pgs';
import { View } from 'react-native';
import { ListRow, type IconName } from '@/components/ui';
import { STEP_NAMES, type StepName } from './wizard';

const counted = ({ length }: unknown[], one: string, many?: string) =>
  length === 0 ? 'None yet' : plural(length, one, many);

const ROWS: Record<StepName, { icon: IconName; summaryOf: (pg: OwnerPg) => string }> = {
  Basics: { icon: 'home-outline', summaryOf: (pg) => `${pg.locality}, ${cityName(pg.city)}` },
  Rooms: { icon: 'bed-outline', summaryOf: (pg) => counted(pg.rooms, 'room') },
  Photos: { icon: 'images-outline', summaryOf: (pg) => counted(pg.photoUrls, 'photo') },
  Amenities: { icon: 'wifi-outline', summaryOf: (pg) => counted(pg.amenities, 'amenity', 'amenities') },
  Menu: { icon: 'restaurant-outline', summaryOf: (pg) => counted(pg.menu, 'meal') },
  Terms: {
    icon: 'document-text-outline',
    summaryOf: (pg) => (pg.deposit ? `${formatRupees(pg.deposit)} deposit` : 'No deposit'),
  },
  Wardens: { icon: 'person-outline', summaryOf: (pg) => counted(pg.wardens, 'warden') },
  Residents: { icon: 'people-outline', summaryOf: () => 'Add or import' },
  Preview: { icon: 'eye-outline', summaryOf: () => 'Publish, hide or remove' },
};

interface StepListProps {
  pg: OwnerPg;
  current: StepName;
  onPick: (step: StepName) => void;
}

export const StepList = ({ pg, current, onPick }: StepListProps) => (
  <View>
    {STEP_NAMES.map((name) => (
      <ListRow
        key={name}
        icon={ROWS[name].icon}
        title={name}
        subtitle={ROWS[name].summaryOf(pg)}
        tone={name === current ? 'brand' : undefined}
        onPress={() => onPick(name)}
      />
    ))}
  </View>
);
