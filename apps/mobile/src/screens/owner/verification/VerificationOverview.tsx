import type { Verification } from '@pg-booking/shared/schemas/verification';
import { SupportButton } from '@/components/owner/SupportButton';
import { AddressCheckCard } from '@/components/owner/verification/AddressCheckCard';
import { StandingSummary } from '@/components/owner/verification/StandingSummary';
import { Body, Button, Card, Section } from '@/components/ui';
import { valuesOf } from './form';
import { SentDetails } from './SentDetails';

interface OverviewProps {
  verification: Verification;
  onEdit: () => void;
  onRefresh: () => unknown;
}

export function VerificationOverview({ verification, onEdit, onRefresh }: OverviewProps) {
  const { status, addressChecks, documents } = verification;
  return (
    <Body onRefresh={onRefresh}>
      <Card className="gap-3">
        <StandingSummary {...verification} />
        {status === 'suspended' && <SupportButton />}
      </Card>
      {addressChecks.length > 0 && (
        <Section title="Address checks">
          {addressChecks.map((check) => (
            <AddressCheckCard
              key={check.pgId}
              check={check}
              proof={documents.find(({ pgId }) => pgId === check.pgId)}
            />
          ))}
        </Section>
      )}
      <Section title="What you sent">
        <SentDetails {...valuesOf(verification)} />
        {status === 'waiting' && <Button variant="outline" label="Change documents" onPress={onEdit} />}
      </Section>
    </Body>
  );
}
