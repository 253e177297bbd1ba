import { messageOf } from '@pg-booking/client';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { uploadPhoto, type PickedPhoto } from '@/services/photos';

export type QueuedPhoto = { key: string } & (
  | { state: 'stored'; url: string }
  | { state: 'sending'; picked: PickedPhoto; progress: number }
  | { state: 'failed'; picked: PickedPhoto; message: string }
);

/** A PG's photos in order, each stored, on its way or waiting for a retry. */
export function usePhotoQueue(savedUrls: string[]) {
  const [photos, setPhotos] = useState(() =>
    savedUrls.map((url): QueuedPhoto => ({ key: url, state: 'stored', url })),
  );
  const replace = (photo: QueuedPhoto) =>
    setPhotos((all) => all.map((each) => (each.key === photo.key ? photo : each)));

  async function send({ key, picked }: { key: string; picked: PickedPhoto }) {
    // The last progress event can arrive after the reply.
    const onProgress = (progress: number) =>
      setPhotos((all) =>
        all.map((each) => (each.key === key && each.state === 'sending' ? { ...each, progress } : each)),
      );
    replace({ key, state: 'sending', picked, progress: 0 });
    try {
      replace({ key, state: 'stored', url: await uploadPhoto(picked, { onProgress }) });
    } catch (error) {
      replace({ key, state: 'failed', picked, message: messageOf(error) });
    }
  }

  async function add(picks: PickedPhoto[]) {
    const added = picks.map((picked) => ({ key: nanoid(), state: 'sending' as const, picked, progress: 0 }));
    setPhotos((all) => [...all, ...added]);
    // One at a time: several large photos at once exhaust a small phone's memory.
    for (const photo of added) await send(photo);
  }

  const remove = (key: string) => setPhotos((all) => all.filter((each) => each.key !== key));

  const move = (from: number, to: number) =>
    setPhotos((all) => {
      const moved = [...all];
      moved.splice(to, 0, ...moved.splice(from, 1));
      return moved;
    });

  return { photos, add, retry: send, remove, move };
}
