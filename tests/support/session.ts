import { fireEvent, screen } from '@testing-library/react-native';

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function submitCredentials(userId = 'jwhitfield', password = 'password') {
  await fireEvent.changeText(await screen.findByLabelText('User ID'), userId);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

export async function enterCode(code = '123456') {
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

/** Signs out from Settings. */
export async function confirmSignOut() {
  await pressButton('Sign out');
  await findHeading('Sign out of Repbook?');
  await pressButton('Sign out');
  await screen.findByLabelText('User ID');
}
