/** The services as a phone provides them. */
// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import NetInfo from '@react-native-community/netinfo';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { buildSettings } from '../config/build';
import type { Services } from '../services';
import { addToCalendar } from './calendar';
import { DeviceMap } from './DeviceMap';
import { devicePush } from './push';
import { deviceSecrets } from './secrets';

// Left on, NetInfo would ping a third party. Our own server tells us whether it can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A shared file must outlive the share sheet, since the other app may read it later. */
const sharedFiles = (): Directory => new Directory(Paths.cache, 'shared');

export const deviceServices: Omit<Services, 'reportCrash'> = {
  apiUrl: buildSettings.apiUrl,
  secrets: deviceSecrets,
  push: devicePush,
  PinMap: DeviceMap,
  watchNetwork: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  // React Native's FormData streams a file from its address.
  toUpload: (uri) =>
    Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob),
  addToCalendar,
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mediaType, content }) {
    sharedFiles().create({ idempotent: true });
    const file = new File(sharedFiles(), name);
    file.write(content);
    await shareAsync(file.uri, { mimeType: mediaType });
  },
  wipeSharedFiles() {
    if (sharedFiles().exists) sharedFiles().delete();
  },
};
