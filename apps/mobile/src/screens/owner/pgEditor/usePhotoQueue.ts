import { toApiError } from '@pg-booking/client';
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { isUnfitPhoto, uploadPhoto, type PickedPhoto } from '@/services/photos';

interface Unsent {
  key: string;
  picked: PickedPhoto;
}

export type QueuedPhoto =
  | { key: string; state: 'stored'; url: string; picked?: PickedPhoto }
  | (Unsent & { state: 'sending'; progress: number })
  | (Unsent & { state: 'failed'; message: string });

const sending = ({ key, picked }: Unsent): QueuedPhoto => ({ key, picked, state: 'sending', progress: 0 });

/**
 * A PG's photos in order, each stored, on its way or waiting for a retry. A file that no retry could
 * help leaves the list, and joins `refusals`.
 */
export function usePhotoQueue(savedUrls: string[]) {
  const [photos, setPhotos] = useState(() =>
    savedUrls.map((url): QueuedPhoto => ({ key: url, state: 'stored', url })),
  );
  const [refusals, setRefusals] = useState<{ key: string; name: string; message: string }[]>([]);
  const removedKeys = useRef(new Set<string>());
  const lastTurn = useRef(Promise.resolve());

  const change = (key: string, edit: (photo: QueuedPhoto) => QueuedPhoto) =>
    setPhotos((all) => all.map((each) => (each.key === key ? edit(each) : each)));

  function remove(key: string) {
    removedKeys.current.add(key);
    setPhotos((all) => all.filter((each) => each.key !== key));
  }

  async function send({ key, picked }: Unsent) {
    if (removedKeys.current.has(key)) return;
    // The last progress event can arrive after the reply.
    const onProgress = (progress: number) =>
      change(key, (photo) => (photo.state === 'sending' ? { ...photo, progress } : photo));
    try {
      const url = await uploadPhoto(picked, { onProgress });
      change(key, () => ({ key, state: 'stored', url, picked }));
    } catch (cause) {
      const error = toApiError(cause);
      const { message } = error;
      if (!isUnfitPhoto(error)) return change(key, () => ({ key, state: 'failed', picked, message }));
      remove(key);
      setRefusals((all) => [...all, { key, name: picked.fileName ?? 'A file', message }]);
    }
  }

  /** One at a time: several large photos at once exhaust a small phone's memory. */
  function enqueue(photo: Unsent) {
    lastTurn.current = lastTurn.current.then(() => send(photo));
  }

  function add(picks: PickedPhoto[]) {
    const added = picks.map((picked) => ({ key: nanoid(), picked }));
    setRefusals([]);
    setPhotos((all) => [...all, ...added.map(sending)]);
    added.forEach(enqueue);
  }

  function retry(photo: Unsent) {
    change(photo.key, () => sending(photo));
    enqueue(photo);
  }

  const move = (from: number, to: number) =>
    setPhotos((all) => {
      const moved = [...all];
      moved.splice(to, 0, ...moved.splice(from, 1));
      return moved;
    });

  return { photos, refusals, add, retry, remove, move };
}
