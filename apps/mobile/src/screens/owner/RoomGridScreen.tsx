import { Screen } from '@/components/ui';

export const RoomGridScreen = () => <Screen title="RoomGrid">{null}</Screen>;
