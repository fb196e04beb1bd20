import { advisor } from '@dev/fake-api/responses/auth';
import { fireEvent, screen } from '@testing-library/react-native';
import { device, launchSignedIn } from '@tests/support/application';
import { storeDraft } from '@tests/support/drafts';

import { createDraftStore } from '@/storage/draft-store';

export function openDraftStore() {
  return createDraftStore(device, advisor.id);
}

export async function readStoredDraft() {
  return (await openDraftStore().listDrafts()).drafts[0];
}

export async function listFiles(directory) {
  return (await device.disk.listPaths()).filter((path) => path.startsWith(`${directory}/`));
}

/** Waits for the button to be enabled, then presses it. */
export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function resumeDraft(fields = {}) {
  const draft = await storeDraft(openDraftStore(), fields);
  const application = await launchSignedIn(`/deposit-check?draftId=${draft.id}`);
  await screen.findByLabelText('Check amount');
  return application;
}

/** Parses the JSON part of a recorded multipart request. */
export function parseMetadata(request) {
  return JSON.parse(/name="metadata"\r\n\r\n(.*)/.exec(request.body)[1]);
}
