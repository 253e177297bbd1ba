import { shareText } from '@pg-booking/shared/rules/pgText';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { IconButton, toast } from '@/components/ui';
import { API_ORIGIN } from '@/services/origin';
import { shareMessage } from '@/services/shareMessage';

export function ShareButton({ pg }: { pg: PgDetail }) {
  async function share() {
    // The server's web page opens for anyone, with no app and no account.
    const outcome = await shareMessage(shareText(pg, `${API_ORIGIN}/pgs/${pg.id}`));
    if (outcome === 'copied') toast.success('Copied. Paste it into a message.');
  }
  return (
    <IconButton
      onPhoto
      icon="share-social-outline"
      label="Share this PG"
      onPress={() => share().catch(toast.error)}
    />
  );
}
