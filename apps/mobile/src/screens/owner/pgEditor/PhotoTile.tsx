import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import { View } from 'react-native';
import { Button, IconButton, Photo, Pill, Progress, Text } from '@/components/ui';
import type { QueuedPhoto, usePhotoQueue } from './usePhotoQueue';

interface PhotoTileProps {
  photo: QueuedPhoto;
  at: number;
  queue: ReturnType<typeof usePhotoQueue>;
}

export function PhotoTile({ photo, at, queue }: PhotoTileProps) {
  const name = `photo ${at + 1}`;
  return (
    <View className="w-1/2 gap-2 p-1.5">
      <View>
        <Photo
          url={photo.state === 'stored' ? thumbnailOf(photo.url) : photo.picked.uri}
          label={`Photo ${at + 1}`}
          className="h-28 rounded-xl"
        />
        {at === 0 && (
          <View className="absolute left-2 top-2">
            <Pill tone="brand" label="Cover" />
          </View>
        )}
      </View>
      {photo.state === 'sending' && <Progress label={`Sending ${name}`} value={photo.progress} />}
      {photo.state === 'failed' && (
        <>
          <Text role="alert" variant="caption" tone="danger">
            {photo.message}
          </Text>
          <Button
            small
            variant="outline"
            label="Retry"
            accessibilityLabel={`Retry ${name}`}
            onPress={() => queue.retry(photo)}
          />
        </>
      )}
      <View className="flex-row justify-between">
        <IconButton
          icon="chevron-back"
          label={`Move ${name} earlier`}
          disabled={at === 0}
          onPress={() => queue.move(at, at - 1)}
        />
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={`Remove ${name}`}
          onPress={() => queue.remove(photo.key)}
        />
        <IconButton
          icon="chevron-forward"
          label={`Move ${name} later`}
          disabled={at === queue.photos.length - 1}
          onPress={() => queue.move(at, at + 1)}
        />
      </View>
    </View>
  );
}
