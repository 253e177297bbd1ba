import { callOf, type ApiError } from '@pg-booking/client';
import {
  DAMAGED_PHOTO,
  FULL_PHOTO_SIDE,
  isCutShortJpeg,
  MAX_UPLOAD_BYTES,
  NOT_A_PHOTO,
  pixelsProblem,
  tooLargeMessage,
} from '@pg-booking/shared/rules/photos';
import { uploadsRoutes } from '@pg-booking/shared/schemas/uploads';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { http } from './http';
import { photoBytes, photoFile } from './photoFile';

// A photo on a slow network needs longer than other calls.
const UPLOAD_TIMEOUT_MS = 60_000;

export type PhotoSource = 'camera' | 'gallery';
export type PickedPhoto = Pick<
  ImagePicker.ImagePickerAsset,
  'uri' | 'width' | 'height' | 'fileName' | 'fileSize' | 'mimeType'
>;

/** Shaped like the server's refusals, so that screens show both alike. */
const refusal = (message: string): ApiError => ({ code: 'invalid_input', message, httpStatus: 0 });

/** Whether the file itself is at fault, so that sending it again cannot help. */
export const isUnfitPhoto = ({ code }: ApiError) => code === 'invalid_input' || code === 'too_large';

async function takePhoto() {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw refusal('Allow the camera in your phone’s settings, or choose from the gallery.');
  }
  return ImagePicker.launchCameraAsync();
}

/** Empty when the user backs out. */
export async function pickPhotos(source: PhotoSource, limit = 1): Promise<PickedPhoto[]> {
  const picked = await (source === 'camera'
    ? takePhoto()
    : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  return picked.assets ?? [];
}

/** The server sees only the shrunken copy, so the original is judged here, before it is decoded. */
async function problemWith(photo: PickedPhoto) {
  if ((photo.fileSize ?? 0) > MAX_UPLOAD_BYTES) return tooLargeMessage(MAX_UPLOAD_BYTES);
  if (photo.mimeType === 'image/svg+xml') return NOT_A_PHOTO;
  return pixelsProblem(photo) ?? (isCutShortJpeg(await photoBytes(photo.uri)) ? DAMAGED_PHOTO : null);
}

/** Saving as JPEG also converts HEIC, which the server does not read. */
async function shrink({ uri, width, height }: PickedPhoto) {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > FULL_PHOTO_SIDE) {
    editing.resize(width > height ? { width: FULL_PHOTO_SIDE } : { height: FULL_PHOTO_SIDE });
  }
  // Both hold a bitmap outside JavaScript's heap, where waiting for the collector could exhaust a phone.
  try {
    const image = await editing.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 }).finally(() => image.release()))
      .uri;
  } catch {
    throw refusal(NOT_A_PHOTO);
  } finally {
    editing.release();
  }
}

interface UploadOptions {
  isPrivate?: boolean;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Gives the photo's path on the server. */
export async function uploadPhoto(photo: PickedPhoto, { isPrivate = false, onProgress }: UploadOptions = {}) {
  const problem = await problemWith(photo);
  if (problem) throw refusal(problem);
  const file = await photoFile(await shrink(photo));
  const { url } = await http.send<{ url: string }>({
    ...callOf(uploadsRoutes.uploadImage, { query: { private: isPrivate }, file }),
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return url;
}
