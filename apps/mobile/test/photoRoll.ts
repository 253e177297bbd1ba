import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { world } from './support';

// Stands in for a phone's photo roll, and for the networking that reads a form's file from its address.
const files = new Map<string, Buffer>();

export const resize = jest.fn();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

jest
  .mocked(File)
  .mockImplementation((uri) => ({ bytes: async () => files.get(String(uri)) }) as unknown as File);
Object.assign(ImageManipulator, {
  manipulate: (uri: string) => ({
    resize,
    release: jest.fn(),
    renderAsync: async () => ({ saveAsync: async () => ({ uri }), release: jest.fn() }),
  }),
});

const { append } = FormData.prototype;
jest.spyOn(FormData.prototype, 'append').mockImplementation(function (this: FormData, name, part) {
  const { uri, name: fileName } = part as unknown as { uri: string; name: string };
  append.call(this, name, new Blob([new Uint8Array(files.get(uri) ?? [])]), fileName);
});

interface Picked extends Partial<ImagePicker.ImagePickerAsset> {
  edit?: (bytes: Buffer) => Buffer;
}

/** What the next visit to the camera or the gallery comes back with. */
export async function willPick(source: 'camera' | 'gallery', ...picks: Picked[]) {
  const assets: ImagePicker.ImagePickerAsset[] = [];
  for (const { edit = (bytes: Buffer) => bytes, ...asset } of picks) {
    const uri = `file:///roll/${files.size}.jpg`;
    files.set(uri, edit(Buffer.from((await world.newPhoto()).base64, 'base64')));
    assets.push({ uri, width: 480, height: 320, ...asset });
  }
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  jest.mocked(launch).mockResolvedValueOnce({ canceled: false, assets });
}

export function allowCamera(granted: boolean) {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as ImagePicker.PermissionResponse);
}

// Node lacks the reader with which a phone turns a fetched document into something an image view can show.
Object.assign(globalThis, {
  FileReader: class {
    result = 'data:image/jpeg;base64,';
    onload?: () => void;
    readAsDataURL = () => this.onload?.();
  },
});
