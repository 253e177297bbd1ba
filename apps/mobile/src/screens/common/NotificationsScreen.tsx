import { Screen } from '@/components/ui';

export const NotificationsScreen = () => <Screen title="Notifications">{null}</Screen>;
