export const PASSPHRASE = 'otter lamp violet seven';

export async function enterPin(app, pin) {
  for (const digit of pin) {
    await app.pressButton(new RegExp(`^${digit}$`));
  }
}

export async function submitBackupForm(app) {
  await app.enterText('Passphrase', PASSPHRASE);
  await app.enterText('Repeat the passphrase', PASSPHRASE);
  await app.pressButton('Encrypt and save');
}

export async function confirmDeletion(app) {
  await app.pressButton('Delete everything');
  await app.pressButton('Yes, delete everything');
}

/** Returns from 2 minutes in the background to a system prompt that ends with `promptResult`. */
export function resumeAfterTimeout(app, promptResult) {
  return app.page.evaluate((result) => {
    const { appLifecycle, authenticator, clock } = globalThis.fakeServices;
    authenticator.result = result;
    appLifecycle.setState('background');
    clock.advanceTime(120_000);
    appLifecycle.setState('active');
  }, promptResult);
}
