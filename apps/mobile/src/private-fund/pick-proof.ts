import { PROOF_TYPES } from '@hecang/domain/private-fund/application.schema';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

export interface PickedProof {
  uri: string;
  name?: string | null;
  mimeType?: string;
  size?: number;
  /** Only on the web. */
  file?: File;
}

export class CameraDeniedError extends Error {}

const PHOTO: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // An iPhone's HEIC photos come as JPEG.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function photoOf({ assets }: ImagePickerResult): PickedProof | undefined {
  const photo = assets?.[0];
  if (!photo) return undefined;
  const picked = { ...photo, name: photo.fileName };
  // Android states the type and size of the original, say a HEIC, and not of the JPEG made from it.
  const isRemade = Platform.OS === 'android' && photo.uri.endsWith('.jpeg');
  return isRemade ? { ...picked, mimeType: 'image/jpeg' } : { ...picked, size: photo.fileSize };
}

/** Each answers with nothing when the investor backs out. */
export const PROOF_PICKERS = {
  camera: async (): Promise<PickedProof | undefined> => {
    if (!(await requestCameraPermissionsAsync()).granted) throw new CameraDeniedError();
    return photoOf(await launchCameraAsync(PHOTO));
  },
  library: async (): Promise<PickedProof | undefined> =>
    photoOf(await launchImageLibraryAsync(PHOTO)),
  files: async (): Promise<PickedProof | undefined> =>
    (await getDocumentAsync({ type: [...PROOF_TYPES], base64: false })).assets?.[0],
};

export type ProofSource = keyof typeof PROOF_PICKERS;

/** In place of a blob, React Native's `FormData` takes a file's URI, and sends it from disk. */
export const formPartOf = ({ file, uri, mimeType }: PickedProof): Blob =>
  file ?? ({ uri, name: 'proof', type: mimeType ?? 'application/octet-stream' } as unknown as Blob);
