import { messageOf } from '@pg-booking/client';
import { publishingProblems } from '@pg-booking/shared/rules/publishing';
import { useNavigation, StackActions } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { PgStanding } from '@/components/owner/PgStanding';
import { PgPage } from '@/components/pg/detail/PgPage';
import { Button, Notice, QueryView, toast, useConfirm } from '@/components/ui';
import { useGetPgQuery, useHidePgMutation, usePublishPgMutation, useRemovePgMutation } from '@/store/pgsApi';
import { StepFrame } from './StepFrame';
import { WizardContext, type StepProps } from './wizard';

export function PublishStep({ pg }: StepProps) {
  const navigation = useNavigation();
  const { goTo } = useContext(WizardContext);
  const confirm = useConfirm();
  const request = { params: { id: pg.id }, body: {} };
  const preview = useGetPgQuery({ params: request.params });
  const [publishPg, publishing] = usePublishPgMutation();
  const [hidePg, hiding] = useHidePgMutation();
  const [removePg, removing] = useRemovePgMutation();
  const [error, setError] = useState<string>();
  const problems = publishingProblems(pg);
  const isShown = pg.status === 'live' || pg.status === 'pending';

  const leave = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'OwnerHome' }));
  const finish = (outcome: Promise<string>) =>
    outcome.then(
      (message) => {
        toast.success(message);
        leave();
      },
      (cause: unknown) => setError(messageOf(cause)),
    );

  const publish = () =>
    finish(
      publishPg(request)
        .unwrap()
        .then(({ status }) =>
          status === 'live' ? 'Your PG is live.' : 'Your PG goes live once you are verified.',
        ),
    );

  const hide = () =>
    finish(
      hidePg(request)
        .unwrap()
        .then(() => 'Your PG is hidden from seekers.'),
    );

  async function remove() {
    const message =
      'This cannot be undone. Waiting requests are rejected; past stays and their dues are kept.';
    if (!(await confirm({ title: `Remove ${pg.name}?`, message, confirmLabel: 'Remove', danger: true })))
      return;
    await finish(
      removePg(request)
        .unwrap()
        .then(() => 'The PG was removed.'),
    );
  }

  return (
    <StepFrame
      title="Preview"
      hint="This is the page that seekers see."
      error={error}
      finish={
        isShown || pg.operatorHiddenReason !== null ? (
          <Button className="flex-1" label="Done" onPress={leave} />
        ) : (
          <Button
            className="flex-1"
            label="Publish"
            disabled={problems.length > 0}
            busy={publishing.isLoading}
            onPress={publish}
          />
        )
      }
    >
      <PgStanding pg={pg} />
      {problems.map(({ field, message }) => (
        <Notice key={field} tone="caution" message={message}>
          <Button
            small
            variant="link"
            className="self-start"
            label="Fix this"
            onPress={() => goTo(field === 'rooms' ? 'Rooms' : 'Basics')}
          />
        </Notice>
      ))}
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
        <Button variant="danger" label="Remove this PG" busy={removing.isLoading} onPress={remove} />
      </View>
    </StepFrame>
  );
}
