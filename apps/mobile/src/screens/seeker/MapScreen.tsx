import { Screen } from '@/components/ui';

export const MapScreen = () => <Screen title="Map">{null}</Screen>;
