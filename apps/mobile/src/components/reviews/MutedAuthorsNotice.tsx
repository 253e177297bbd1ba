import { Button, Notice, toast } from '@/components/ui';
import { useUnmuteAuthorsMutation } from '@/store/reviewsApi';

export function MutedAuthorsNotice() {
  const [unmute, { isLoading }] = useUnmuteAuthorsMutation();
  return (
    <Notice
      tone="quiet"
      icon="eye-off-outline"
      message="Authors you have hidden are left out here. Their stars still count."
    >
      <Button
        small
        variant="link"
        className="self-start"
        label="Show everyone again"
        busy={isLoading}
        onPress={() => unmute().unwrap().catch(toast.error)}
      />
    </Notice>
  );
}
