import {press, typeText} from '../Interactions';
import type {TestApp} from '../TestApp';
import {TEST_PASSWORD} from './SignInPage';

export const settingsPage = {
  async signOut() {
    await press('Sign out');
    await press('Sign out');
  },

  async deleteAccount() {
    await press('Delete account');
    await typeText('Password', TEST_PASSWORD);
    await press('Delete account');
    await press('Delete for good');
  },

  /** On the profile editor. Picks a file with `content`. */
  async pickLogo({services}: TestApp, content: string) {
    const uri = services.fileStore.createTemporaryFile(content);
    services.photoSource.nextPick = {status: 'picked', uris: [uri]};
    await press(/^(Choose logo|Replace)$/);
  },
};
