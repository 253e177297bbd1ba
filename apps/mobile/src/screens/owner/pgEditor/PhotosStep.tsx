import { messageOf } from '@pg-booking/client';
import { MAX_PG_PHOTOS } from '@pg-booking/shared/rules/photos';
import { useState } from 'react';
import { View } from 'react-native';
import { PhotoSources } from '@/components/owner/PhotoSources';
import { EmptyState, Notice, Text } from '@/components/ui';
import { pickPhotos, type PhotoSource } from '@/services/photos';
import { PhotoTile } from './PhotoTile';
import { StepFrame } from './StepFrame';
import { usePhotoQueue } from './usePhotoQueue';
import { useSaveChanges } from './useStepForm';
import type { StepProps } from './wizard';

const TOO_MANY = `A PG can have at most ${MAX_PG_PHOTOS} photos. Remove one to add another.`;
const UNSENT = 'Some photos are not sent yet. Wait for them, or retry or remove them.';

export function PhotosStep({ pg }: StepProps) {
  const queue = usePhotoQueue(pg.photoUrls);
  const saveChanges = useSaveChanges();
  const [error, setError] = useState<string>();
  const photoUrls = queue.photos.flatMap((photo) => (photo.state === 'stored' ? [photo.url] : []));
  const hasUnsent = photoUrls.length < queue.photos.length;
  const isDirty = hasUnsent || photoUrls.join() !== pg.photoUrls.join();

  async function addFrom(source: PhotoSource) {
    const room = MAX_PG_PHOTOS - queue.photos.length;
    if (room === 0) return setError(TOO_MANY);
    try {
      const picked = await pickPhotos(source, room);
      setError(picked.length > room ? TOO_MANY : undefined);
      queue.add(picked.slice(0, room));
    } catch (cause) {
      setError(messageOf(cause));
    }
  }

  async function save() {
    setError(hasUnsent ? UNSENT : undefined);
    if (hasUnsent) return false;
    try {
      if (isDirty) await saveChanges(pg, { photoUrls });
      return true;
    } catch (cause) {
      setError(messageOf(cause));
      return false;
    }
  }

  return (
    <StepFrame
      title="Photos"
      hint="Show the rooms, bathrooms, dining area and entrance as they are today."
      isDirty={isDirty}
      save={save}
      error={error === UNSENT && !hasUnsent ? undefined : error}
    >
      <PhotoSources onPick={addFrom} />
      {queue.refusals.map(({ key, name, message }) => (
        <Notice key={key} tone="danger" title={`${name} was not added`} message={message} />
      ))}
      {queue.photos.length === 0 ? (
        <EmptyState
          icon="images-outline"
          title="No photos yet"
          message={`Add up to ${MAX_PG_PHOTOS}. The first one is the cover.`}
        />
      ) : (
        <View className="gap-1">
          <Text
            variant="small"
            tone="muted"
          >{`${queue.photos.length} of ${MAX_PG_PHOTOS} photos. The star picks the cover.`}</Text>
          <View className="-mx-1 flex-row flex-wrap">
            {queue.photos.map((photo, at) => (
              <PhotoTile key={photo.key} photo={photo} at={at} queue={queue} />
            ))}
          </View>
        </View>
      )}
    </StepFrame>
  );
}
