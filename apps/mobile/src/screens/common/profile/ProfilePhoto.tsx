import type { User } from '@pg-booking/shared/schemas/accounts';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar, IconButton, ListRow, Loading, Sheet, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { pickPhotos, uploadPhoto, type PhotoSource } from '@/services/photos';
import { useUpdateMeMutation } from '@/store/accountsApi';

export function ProfilePhoto({ user }: { user: User }) {
  const [updateMe] = useUpdateMeMutation();
  const [isOpen, setOpen] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const isOffline = useIsOffline();

  async function save(photoUrl: Promise<string> | null) {
    setSaving(true);
    try {
      await updateMe({ body: { photoUrl: await photoUrl } }).unwrap();
      setOpen(false);
    } catch (error) {
      toast.error(error);
    }
    setSaving(false);
  }

  const pickFrom = (source: PhotoSource) => () =>
    pickPhotos(source).then(([photo]) => photo && save(uploadPhoto(photo)), toast.error);

  return (
    <View>
      <Avatar name={user.name} url={user.photoUrl} size={112} />
      <View className="absolute -bottom-1 -right-3 rounded-full border-2 border-page">
        <IconButton
          icon="camera-outline"
          label="Change photo"
          disabled={isOffline}
          onPress={() => setOpen(true)}
        />
      </View>
      <Sheet open={isOpen} onClose={() => setOpen(false)} title="Profile photo">
        {isSaving ? (
          <Loading label="Saving…" />
        ) : (
          <View>
            <ListRow icon="camera-outline" title="Take a photo" onPress={pickFrom('camera')} />
            <ListRow icon="images-outline" title="Choose from gallery" onPress={pickFrom('gallery')} />
            {user.photoUrl ? (
              <ListRow icon="trash-outline" tone="danger" title="Remove photo" onPress={() => save(null)} />
            ) : null}
          </View>
        )}
      </Sheet>
    </View>
  );
}
