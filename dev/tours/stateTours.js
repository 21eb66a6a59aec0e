// See memberTours.js for the driver.

export async function tourSignIn({ press, fillIn, inspect }, address) {
  await inspect('welcome', 'Continue with e-mail');
  await press('Continue with phone');
  await fillIn('Phone number', '912');
  await press('Send code');
  await inspect('sign-in-error', /^Check what you typed/);
  await press('Back');
  await press('Continue with e-mail');
  await fillIn('E-mail address', address);
  await inspect('sign-in', 'Send code');
  await press('Send code');
  await inspect('code', 'Enter your code');
}

/** Visits the main lists without relying on their content, for any member and any connection. */
export async function tourMainLists({ press, inspect }) {
  await inspect('feed', 'Foyer');
  for (const tabName of ['Explore', 'Notifications', 'Messages']) {
    await press(new RegExp(`^${tabName}`), 'tab');
    await inspect(tabName.toLowerCase(), tabName);
  }
  await press('Your profile');
  await inspect('own-profile', 'Posts');
  await press('Saved');
  await inspect('saved', 'Saved');
  await press('Lists');
  await inspect('lists', 'Lists');
}
