import { useState } from 'react';
import { QueryView, Screen } from '@/components/ui';
import { useVerificationQuery } from '@/store/verificationApi';
import { VerificationOverview } from './verification/VerificationOverview';
import { VerificationWizard } from './verification/VerificationWizard';

export function OwnerVerificationScreen() {
  const query = useVerificationQuery();
  const [isEditing, setEditing] = useState(false);
  return (
    <Screen title="Owner verification" scroll={false}>
      <QueryView query={query}>
        {(verification) =>
          isEditing || verification.status === 'notSent' || verification.status === 'changesNeeded' ? (
            <VerificationWizard verification={verification} onSent={() => setEditing(false)} />
          ) : (
            <VerificationOverview
              verification={verification}
              onEdit={() => setEditing(true)}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
