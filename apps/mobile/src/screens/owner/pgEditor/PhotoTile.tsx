import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import { View } from 'react-native';
import { Problem } from '@/components/owner/wizard/Problem';
import { Button, IconButton, Photo, Pill, Progress } from '@/components/ui';
import type { QueuedPhoto, usePhotoQueue } from './usePhotoQueue';

interface PhotoTileProps {
  photo: QueuedPhoto;
  at: number;
  queue: ReturnType<typeof usePhotoQueue>;
}

/** A photo just sent is shown from the phone, instead of being fetched back. */
const previewOf = (photo: QueuedPhoto) =>
  photo.state === 'stored' ? (photo.picked?.uri ?? thumbnailOf(photo.url)) : photo.picked.uri;

export function PhotoTile({ photo, at, queue }: PhotoTileProps) {
  const name = `photo ${at + 1}`;
  const mover = (label: string, to: number) => ({
    label,
    disabled: to < 0 || to === at || to === queue.photos.length,
    onPress: () => queue.move(at, to),
  });
  return (
    <View className="w-1/2 gap-2 px-1 pb-4">
      <View>
        <Photo
          url={previewOf(photo)}
          label={`Photo ${at + 1}`}
          className={`h-32 rounded-xl ${photo.state === 'stored' ? '' : 'opacity-50'}`}
        />
        {at === 0 && (
          <View className="absolute bottom-1.5 left-1.5">
            <Pill tone="brand" label="Cover" />
          </View>
        )}
        <View className="absolute right-1.5 top-1.5">
          <IconButton
            onPhoto
            icon="trash-outline"
            label={`Remove ${name}`}
            onPress={() => queue.remove(photo.key)}
          />
        </View>
      </View>
      {photo.state === 'sending' && <Progress label={`Sending ${name}`} value={photo.progress} />}
      {photo.state === 'failed' ? (
        <>
          <Problem message={photo.message} />
          <Button
            small
            variant="outline"
            label="Retry"
            accessibilityLabel={`Retry ${name}`}
            onPress={() => queue.retry(photo)}
          />
        </>
      ) : (
        <View className="flex-row justify-between">
          <IconButton icon="chevron-back" {...mover(`Move ${name} earlier`, at - 1)} />
          <IconButton icon={at === 0 ? 'star' : 'star-outline'} {...mover(`Make ${name} the cover`, 0)} />
          <IconButton icon="chevron-forward" {...mover(`Move ${name} later`, at + 1)} />
        </View>
      )}
    </View>
  );
}
