import { Screen } from '@/components/ui';

export const ReviewFormScreen = () => <Screen title="ReviewForm">{null}</Screen>;
