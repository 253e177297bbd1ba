import { Screen } from '@/components/ui';

export const MonthlyRequestScreen = () => <Screen title="MonthlyRequest">{null}</Screen>;
