import { messageOf } from '@pg-booking/client';
import { useState } from 'react';
import { View } from 'react-native';
import { Notice, Progress } from '@/components/ui';
import { pickPhotos, uploadPhoto, type PhotoSource } from '@/services/photos';
import { PhotoSources } from '../PhotoSources';

interface DocumentPickerProps {
  label: string;
  onUploaded: (url: string) => unknown;
}

export function DocumentPicker({ label, onUploaded }: DocumentPickerProps) {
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
  return (
    <View className="gap-3">
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <PhotoSources subject={label} onPick={addFrom} />
    </View>
  );
}
