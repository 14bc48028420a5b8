/** Secure storage: the Keychain on iOS, the Keystore on Android. */
import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../services';

/**
 * With the default, WHEN_UNLOCKED, a token rotation that completes as the phone locks cannot be
 * stored, and a backup copies the refresh token to another phone.
 */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecrets: SecretStore = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
