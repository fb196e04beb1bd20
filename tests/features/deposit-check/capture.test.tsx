import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, device } from '@tests/support/application';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { sizes } from '@/theme/metrics';

import {
  listFiles,
  parseMetadata,
  pressButton,
  readStoredDraft,
  resumeDraft,
  typeText,
} from './support';

const ANALYSIS_ROUTE = 'POST /deposits/image-analysis';

async function openCamera() {
  await resumeDraft({ photos: { front: null, back: null } });
  await pressButton('Review');
}

async function captureSide() {
  await pressButton('Take photo');
  await pressButton('Use photo');
}

async function captureBothSides() {
  await captureSide();
  await captureSide();
  await screen.findByRole('heading', { name: 'Review' });
}

function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

describe('camera', () => {
  test('denial blocks capture and links to Settings', async () => {
    device.camera.isPromptAccepted = false;
    await openCamera();

    await pressButton('Open Settings');

    expect(device.linking.openedUrls).toEqual(['app-settings:']);
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  test('access granted in Settings is noticed on return', async () => {
    device.camera.isPromptAccepted = false;
    await openCamera();
    await pressButton('Open Settings');
    device.camera.isPermissionGranted = true;

    await act(() => device.lifecycle.setActive(true));

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test('the back shows the firm’s endorsement', async () => {
    await openCamera();

    await captureSide();

    expect(await screen.findByText(/For mobile deposit only/)).toBeOnTheScreen();
  });

  test('no unencrypted photo remains after capture', async () => {
    await openCamera();

    await captureBothSides();

    expect(await listFiles('photo-cache')).toEqual([]);
  });

  test('a photo that is written after leaving the camera is deleted', async () => {
    await openCamera();
    const { write } = device.disk;
    let finishPhoto;
    jest.spyOn(device.disk, 'write').mockImplementation(async (path, value) => {
      if (path.startsWith('photo-cache/')) await new Promise((resolve) => (finishPhoto = resolve));
      return write(path, value);
    });
    await pressButton('Take photo');
    await pressButton('Back');

    await act(async () => finishPhoto());

    await waitFor(async () => expect(await listFiles('photo-cache')).toEqual([]));
  });

  test('a retake replaces the stored image', async () => {
    await resumeDraft();
    const [replacedPath, backPath] = await listFiles('documents');
    await pressButton('Retake front');

    await captureSide();

    await screen.findByLabelText('Check amount');
    expect(await listFiles('documents')).toEqual([
      backPath,
      expect.not.stringContaining(replacedPath),
    ]);
  });

  test('a photo that cannot be stored stays on screen', async () => {
    await openCamera();
    jest.spyOn(device.fileStore, 'writeFile').mockRejectedValue(new Error('Disk is full'));

    await captureSide();

    expect(await screen.findByText('Photo not saved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use photo' })).toBeEnabled();
  });
});

describe('analysis', () => {
  test('a refused photo shows the reason and cannot be used', async () => {
    const message = 'The front photo is blurry.';
    api.fail(ANALYSIS_ROUTE, { status: 422, code: 'image_rejected', message, side: 'front' });
    await openCamera();

    await pressButton('Take photo');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use photo' })).toBeDisabled();
  });

  test('a check under 1200 px is refused without a request', async () => {
    device.camera.loadPhoto = async () => ({ uri: 'small.jpg', width: 1200, height: 1600 });
    await openCamera();

    await pressButton('Take photo');

    expect(await screen.findByText('The check is too small')).toBeOnTheScreen();
    expect(api.getRequests(ANALYSIS_ROUTE)).toEqual([]);
  });

  test('a warning allows the photo and is repeated on Review', async () => {
    api.respond(ANALYSIS_ROUTE, { warnings: ['glare'], micr: null });
    await openCamera();

    await captureBothSides();

    expect(screen.getByText(/Glare may hide part of the front/)).toBeOnTheScreen();
  });

  test('the scanned check number is stored', async () => {
    await openCamera();

    await captureBothSides();

    expect((await readStoredDraft()).checkNumber).toBe('1042');
  });

  test('the scanned check number can be corrected', async () => {
    await openCamera();
    await pressButton('Take photo');
    await pressButton('Edit');

    await typeText(/Number in the top right/, '1043');
    await pressButton('Save');
    await pressButton('Use photo');

    await screen.findByRole('heading', { name: 'Back of check' });
    expect((await readStoredDraft()).checkNumber).toBe('1043');
  });

  test('a corner moved by a screen reader is analyzed again', async () => {
    await openCamera();
    await pressButton('Take photo');
    await screen.findByText('Clear and readable');
    const layout = { width: 358, height: 440 };
    await fireEvent(screen.getByLabelText('Crop'), 'layout', { nativeEvent: { layout } });

    await fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveRight' },
    });

    await waitFor(() => expect(api.getRequests(ANALYSIS_ROUTE)).toHaveLength(2));
    const [before, after] = api.getRequests(ANALYSIS_ROUTE).map(parseMetadata);
    expect(after.corners[0].x).toBeGreaterThan(before.corners[0].x);
  });

  test('of the crops made during an edit, only the last is edited', async () => {
    await openCamera();
    await pressButton('Take photo');
    await screen.findByText('Clear and readable');
    let failEdit;
    const editImage = jest
      .spyOn(device.imageEditor, 'editImage')
      .mockReturnValueOnce(new Promise((_resolve, reject) => (failEdit = reject)));
    // Every second rotation gives a usable crop.
    for (let rotationCount = 0; rotationCount < 8; rotationCount += 1) await pressButton('Rotate');

    await act(() => failEdit(new Error('Out of memory')));

    await screen.findByText('Clear and readable');
    expect(editImage).toHaveBeenCalledTimes(2);
  });

  test('capture works offline', async () => {
    await openCamera();
    await act(() => device.network.setConnected(false));

    await captureBothSides();

    const expectedPhoto = { width: 1920, warnings: null };
    expect((await readStoredDraft()).photos).toMatchObject({
      front: expectedPhoto,
      back: expectedPhoto,
    });
  });
});

describe('location', () => {
  test('is included when allowed', async () => {
    await openCamera();

    await captureBothSides();

    expect(await screen.findByText('Included')).toBeOnTheScreen();
    expect(device.geolocation.promptCount).toBe(1);
  });

  test('is not asked for again after a denial', async () => {
    device.geolocation.permission = 'denied';
    await openCamera();

    await captureBothSides();

    expect(screen.getByText('Not included')).toBeOnTheScreen();
    expect(device.geolocation.promptCount).toBe(0);
  });

  test('that arrives after submission does not restore the draft', async () => {
    let sendCoordinates;
    device.geolocation.getCoordinates = () => new Promise((resolve) => (sendCoordinates = resolve));
    await openCamera();
    await captureBothSides();
    await pressButton('Submit $500.00');
    await screen.findByText('Deposit submitted');

    await act(async () => sendCoordinates({ latitude: 37.5, longitude: -122.25 }));

    expect(await readStoredDraft()).toBeUndefined();
  });

  test('does not delay Review', async () => {
    device.geolocation.getCoordinates = () => new Promise(() => {});
    await openCamera();

    await captureBothSides();

    await waitFor(() => expect(screen.getByRole('button', { name: /^Submit/ })).toBeEnabled());
  });
});

(Platform.OS === 'android' ? describe : describe.skip)('Android back', () => {
  let handlers;

  beforeEach(() => {
    handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  });

  function pressSystemBack() {
    return act(() => [...handlers].reverse().some((handler) => handler()));
  }

  test('has no crop handle within 40 dp of the screen’s sides', async () => {
    const screenWidth = 360;
    // The check fills this photo, so its corners are as far out as they can be.
    device.camera.loadPhoto = async () => ({ uri: 'filled.jpg', width: 2400, height: 1100 });
    await openCamera();
    await pressButton('Take photo');
    const editor = await screen.findByLabelText('Crop');
    const editorLeft = sizes.gutter + (getStyle(editor).marginHorizontal ?? 0);

    const layout = { width: screenWidth - 2 * editorLeft, height: 440 };
    await fireEvent(editor, 'layout', { nativeEvent: { layout } });

    const handles = screen.getAllByLabelText(/ corner$/);
    const centers = handles.map((handle) => editorLeft + getStyle(handle).left);
    expect(Math.min(...centers) - sizes.touchTarget / 2).toBeGreaterThanOrEqual(40);
    expect(Math.max(...centers) + sizes.touchTarget / 2).toBeLessThanOrEqual(screenWidth - 40);
  });

  test('leads from the crop to the camera', async () => {
    await openCamera();
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Use photo' });

    await pressSystemBack();

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test.each([
    ['Retake front', 'Front of check'],
    ['Review', 'Review'],
  ])('leads from "%s" to the amounts', async (buttonName, heading) => {
    await resumeDraft();
    await pressButton(buttonName);
    await screen.findByRole('heading', { name: heading });

    await pressSystemBack();

    expect(await screen.findByLabelText('Check amount')).toBeOnTheScreen();
  });
});
