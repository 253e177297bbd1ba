import { Screen } from '@/components/ui';

export const FeedbackScreen = () => <Screen title="Feedback">{null}</Screen>;
