import { createStore } from 'zustand/vanilla';
import type {
  PhotoPicker,
  PhotoPickerResult,
} from '../../src/platform/photoPicker';
import { createFakePhotoUri } from './fakePhotos';

type PickerStatus = PhotoPickerResult['status'];

export class FakePhotoPicker implements PhotoPicker {
  readonly store = createStore<PickerStatus>(() => 'picked');
  private pickCount = 0;

  async pickPhoto(): Promise<PhotoPickerResult> {
    const status = this.store.getState();
    if (status !== 'picked') {
      return { status };
    }
    const temporaryUri = createFakePhotoUri(this.pickCount);
    this.pickCount += 1;
    return { status, temporaryUri };
  }

  setResult(status: PickerStatus): void {
    this.store.setState(status);
  }
}
