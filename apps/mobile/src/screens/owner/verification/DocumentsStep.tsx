import { DOCUMENT_LABELS, documentKind, type DocumentKind } from '@pg-booking/shared/schemas/verification';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { DocumentPicker } from '@/components/owner/verification/DocumentPicker';
import { DocumentPicture } from '@/components/owner/verification/DocumentPicture';
import { Problem } from '@/components/owner/wizard/Problem';
import { Card, Pill, Text } from '@/components/ui';
import type { StepProps } from './form';

const HINTS: Record<DocumentKind, string> = {
  id: 'PAN card, driving licence, voter ID or passport. Do not send Aadhaar.',
  address: 'A bill, tax receipt or lease that shows the PG’s address.',
};

function DocumentCard({ control, kind }: StepProps & { kind: DocumentKind }) {
  const { field, fieldState } = useController({ control, name: kind });
  const label = DOCUMENT_LABELS[kind];
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="cardTitle">{label}</Text>
        {field.value ? <Pill label="Added" tone="good" icon="checkmark" /> : <Pill label="Required" />}
      </View>
      <Text variant="small" tone="muted">
        {HINTS[kind]}
      </Text>
      <DocumentPicture url={field.value} label={label} />
      <Problem message={fieldState.error?.message} />
      <DocumentPicker label={label} onUploaded={field.onChange} />
    </Card>
  );
}

export const DocumentsStep = ({ control }: StepProps) =>
  documentKind.options.map((kind) => <DocumentCard key={kind} control={control} kind={kind} />);
