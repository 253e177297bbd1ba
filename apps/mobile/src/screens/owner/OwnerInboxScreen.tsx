import { Screen } from '@/components/ui';

export const OwnerInboxScreen = () => <Screen title="OwnerInbox">{null}</Screen>;
