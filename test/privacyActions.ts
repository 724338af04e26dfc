import { openRoute } from './renderApp';
import { enterText, pressButton } from './userActions';

export const PASSPHRASE = 'otter lamp violet';

export async function enterPin(pin) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

export async function submitBackupForm(passphrase = PASSPHRASE, confirmation = passphrase) {
  await openRoute('Backup');
  await enterText('Passphrase', passphrase);
  await enterText('Repeat the passphrase', confirmation);
  await pressButton('Encrypt and save');
}

export async function pickBackupFile() {
  await openRoute('Restore');
  await pressButton('Choose a file');
}

export async function openBackupFile(passphrase = PASSPHRASE) {
  await pickBackupFile();
  await enterText('Passphrase', passphrase);
  await pressButton('Open the backup');
}

export async function confirmDeletion() {
  await openRoute('DeleteData');
  await pressButton('Delete everything');
  await pressButton('Yes, delete everything');
}
