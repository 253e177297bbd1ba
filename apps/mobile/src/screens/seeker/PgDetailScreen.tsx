import { Screen } from '@/components/ui';

export const PgDetailScreen = () => <Screen title="PgDetail">{null}</Screen>;
