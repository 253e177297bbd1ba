import { Screen } from '@/components/ui';

export const AddResidentScreen = () => <Screen title="AddResident">{null}</Screen>;
