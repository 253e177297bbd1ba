import { MAX_SAVED_PGS } from '@pg-booking/shared/schemas/search';
import { IconButton, toast } from '@/components/ui';
import { useChoices } from '@/hooks/useChoices';
import { useAppDispatch } from '@/store';
import { forgetPgs, savePg } from '@/store/choices';

export function SaveButton({ pgId, name = 'this PG' }: { pgId: string; name?: string }) {
  const dispatch = useAppDispatch();
  const { savedPgIds, isRestored } = useChoices();
  const isSaved = savedPgIds.includes(pgId);

  function toggle() {
    if (isSaved) dispatch(forgetPgs([pgId]));
    else if (savedPgIds.length < MAX_SAVED_PGS) dispatch(savePg(pgId));
    else toast.info(`Your shortlist holds ${MAX_SAVED_PGS} PGs. Remove one first.`);
  }

  return (
    <IconButton
      onPhoto
      icon={isSaved ? 'heart' : 'heart-outline'}
      tone={isSaved ? 'danger' : 'ink'}
      label={isSaved ? `Remove ${name} from shortlist` : `Add ${name} to shortlist`}
      disabled={!isRestored}
      onPress={toggle}
    />
  );
}
