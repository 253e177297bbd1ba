import { Screen } from '@/components/ui';

export const ReceiptScreen = () => <Screen title="Receipt">{null}</Screen>;
