import { Screen } from '@/components/ui';

export const ReviewsScreen = () => <Screen title="Reviews">{null}</Screen>;
