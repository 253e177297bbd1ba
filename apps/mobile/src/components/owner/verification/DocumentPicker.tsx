import { messageOf } from '@pg-booking/client';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Notice, Progress } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { pickPhotos, uploadPhoto, type PhotoSource } from '@/services/photos';

interface DocumentPickerProps {
  label: string;
  onUploaded: (url: string) => unknown;
}

export function DocumentPicker({ label, onUploaded }: DocumentPickerProps) {
  const isOffline = useIsOffline();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<string>();

  async function addFrom(source: PhotoSource) {
    try {
      const [photo] = await pickPhotos(source);
      if (!photo) return;
      setFailure(undefined);
      setProgress(0);
      await onUploaded(await uploadPhoto(photo, { isPrivate: true, onProgress: setProgress }));
    } catch (error) {
      setFailure(messageOf(error));
    } finally {
      setProgress(undefined);
    }
  }

  if (progress !== undefined) return <Progress label={`Sending ${label}`} value={progress} max={1} />;
  const shared = { small: true, variant: 'outline', className: 'flex-1', disabled: isOffline } as const;
  return (
    <View className="gap-3">
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <View className="flex-row gap-3">
        <Button
          {...shared}
          icon="camera-outline"
          label="Camera"
          accessibilityLabel={`${label} from camera`}
          onPress={() => addFrom('camera')}
        />
        <Button
          {...shared}
          icon="images-outline"
          label="Gallery"
          accessibilityLabel={`${label} from gallery`}
          onPress={() => addFrom('gallery')}
        />
      </View>
    </View>
  );
}
