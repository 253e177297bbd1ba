import { Screen } from '@/components/ui';

export const ImportResidentsScreen = () => <Screen title="ImportResidents">{null}</Screen>;
