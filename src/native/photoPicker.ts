import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { LONGEST_PHOTO_SIDE } from '../../core/contracts/photos';
import { Refusal } from '../../core/domain/refusal';
import type { PhotoPicker } from '../shared/application/ports/photos';

const SCALED: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: LONGEST_PHOTO_SIDE,
  maxHeight: LONGEST_PHOTO_SIDE,
  quality: 0.7,
  // Turns HEIC, which the server can't read, into JPEG.
  assetRepresentationMode: 'compatible',
};

async function openCamera(): Promise<ImagePickerResponse> {
  // Once denied, iOS shows a black viewfinder and no error. Android's camera app needs no permission.
  const isDenied =
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED;
  return isDenied ? { errorCode: 'permission' } : launchCamera(SCALED);
}

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    const { errorCode, assets = [] } = await (source === 'camera'
      ? openCamera()
      : launchImageLibrary({ ...SCALED, selectionLimit: limit }));
    if (errorCode) {
      throw new Refusal(
        source === 'camera' ? 'cameraUnavailable' : 'notAPhoto',
      );
    }
    // The galleries of older Androids ignore the limit.
    return assets
      .slice(0, limit)
      .flatMap(({ uri, fileName = 'photo', type = 'image/jpeg' }) =>
        uri ? [{ uri, name: fileName, type }] : [],
      );
  },
};
