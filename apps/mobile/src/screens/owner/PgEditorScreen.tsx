import { Screen } from '@/components/ui';

export const PgEditorScreen = () => <Screen title="PgEditor">{null}</Screen>;
