import { Screen } from '@/components/ui';

export const RequestReviewScreen = () => <Screen title="RequestReview">{null}</Screen>;
