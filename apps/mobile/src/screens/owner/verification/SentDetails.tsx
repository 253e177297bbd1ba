import { DOCUMENT_LABELS, documentKind } from '@pg-booking/shared/schemas/verification';
import { View } from 'react-native';
import { DocumentPicture } from '@/components/owner/verification/DocumentPicture';
import { Panel, Text } from '@/components/ui';
import type { WizardValues } from './form';

export function SentDetails({ legalName, ...urls }: Omit<WizardValues, 'noBrokerage'>) {
  return (
    <Panel>
      <View>
        <Text variant="caption" tone="muted">
          Legal name
        </Text>
        <Text weight="medium">{legalName}</Text>
      </View>
      <View className="flex-row gap-3 pt-2">
        {documentKind.options.map((kind) => (
          <View key={kind} className="flex-1 gap-2">
            <DocumentPicture url={urls[kind]} label={DOCUMENT_LABELS[kind]} />
            <Text variant="caption" tone="muted">
              {urls[kind] ? DOCUMENT_LABELS[kind] : `${DOCUMENT_LABELS[kind]} (erased)`}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}
