import { createFakeDependencies, type FakeDependencies } from '@dev/fakes/dependencies';
import { ReactNativeFormData } from '@dev/fakes/form-data';
import { getAdapter } from 'axios';

import { openSocketIo } from '@/device/socket';
import { registerApplication } from '@/register-application';

import { createBrowserDisk } from './browser-disk';
import { createCanvasImageEditor, createPhotoLoader } from './browser-images';

declare global {
  interface Window {
    /** The fake phone, for the browser console and Playwright. */
    device: FakeDependencies;
    /** Set by Playwright, whose server runs beside the one from `npm run dev`. */
    previewApiUrl?: string;
  }
}

window.device = createFakeDependencies({
  apiUrl: window.previewApiUrl ?? 'http://127.0.0.1:5050',
  disk: createBrowserDisk(),
  httpTransport: getAdapter('xhr'),
});
window.device.camera.loadPhoto = createPhotoLoader(window.device.apiUrl);
window.device.imageEditor = createCanvasImageEditor();
window.FormData = ReactNativeFormData;

registerApplication({ ...window.device, openSocket: openSocketIo });
