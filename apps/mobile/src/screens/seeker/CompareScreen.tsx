import { Screen } from '@/components/ui';

export const CompareScreen = () => <Screen title="Compare">{null}</Screen>;
