import { messageOf } from '@pg-booking/client';
import { publishingProblems } from '@pg-booking/shared/rules/publishing';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { PgStanding } from '@/components/owner/PgStanding';
import { SupportButton } from '@/components/owner/SupportButton';
import { PgPage } from '@/components/pg/detail/PgPage';
import { Button, Notice, QueryView, toast } from '@/components/ui';
import { useIsSuspended } from '@/hooks/useIsSuspended';
import { useGetPgQuery, useHidePgMutation, usePublishPgMutation, useRemovePgMutation } from '@/store/pgsApi';
import { RemoveButton } from './RemoveButton';
import { StepFrame } from './StepFrame';
import { WizardContext, type StepName, type StepProps } from './wizard';

function Advice({ step, ...notice }: { tone: 'caution' | 'brand'; message: string; step: StepName }) {
  const { goTo } = useContext(WizardContext);
  return (
    <Notice {...notice}>
      <Button
        small
        variant="link"
        className="self-start"
        label={`Go to ${step}`}
        onPress={() => goTo(step)}
      />
    </Notice>
  );
}

export function PublishStep({ pg }: StepProps) {
  const { leave } = useContext(WizardContext);
  const request = { params: { id: pg.id }, body: {} };
  const preview = useGetPgQuery({ params: request.params });
  const [publishPg, publishing] = usePublishPgMutation();
  const [hidePg, hiding] = useHidePgMutation();
  const [removePg] = useRemovePgMutation();
  const [error, setError] = useState<string>();
  const problems = publishingProblems(pg);
  const isShown = pg.status === 'live' || pg.status === 'pending';
  const pendingNews = useIsSuspended()
    ? 'Your PG stays out of search while your account is suspended.'
    : 'Your PG goes live once you are verified.';

  function leaveSaying(news: string) {
    toast.success(news);
    leave();
  }
  const finish = (outcome: Promise<string>) =>
    outcome.then(leaveSaying, (cause: unknown) => setError(messageOf(cause)));

  const publish = () =>
    finish(
      publishPg(request)
        .unwrap()
        .then(({ status }) => (status === 'live' ? 'Your PG is live.' : pendingNews)),
    );

  const hide = () =>
    finish(
      hidePg(request)
        .unwrap()
        .then(() => 'Your PG is hidden from seekers.'),
    );

  return (
    <StepFrame
      title="Preview"
      hint="This is the page that seekers see."
      error={error}
      finish={
        isShown || pg.operatorHiddenReason !== null
          ? { label: 'Done', onPress: leave }
          : { label: 'Publish', disabled: problems.length > 0, busy: publishing.isLoading, onPress: publish }
      }
    >
      <PgStanding pg={pg} />
      {pg.operatorHiddenReason !== null && <SupportButton />}
      {problems.map(({ field, message }) => (
        <Advice key={field} tone="caution" message={message} step={field === 'rooms' ? 'Rooms' : 'Basics'} />
      ))}
      {pg.photoUrls.length === 0 && (
        <Advice tone="brand" message="Seekers choose by the photos, and this PG has none." step="Photos" />
      )}
      <View className="-mx-6 border-b border-line">
        <QueryView query={preview}>{(page) => <PgPage pg={page} />}</QueryView>
      </View>
      <View className="gap-3">
        {isShown && (
          <Button
            variant="outline"
            icon="eye-off-outline"
            label="Hide from seekers"
            busy={hiding.isLoading}
            onPress={hide}
          />
        )}
        <RemoveButton
          label="Remove this PG"
          question={`Remove ${pg.name}?`}
          consequence="This cannot be undone. Waiting requests are rejected; past stays and their dues are kept."
          remove={() => removePg(request)}
          onRemoved={() => leaveSaying('The PG was removed.')}
        />
      </View>
    </StepFrame>
  );
}
