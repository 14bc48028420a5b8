/** The services as a phone provides them. */
import NetInfo from '@react-native-community/netinfo';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { buildSettings } from '../config/build';
import type { Services } from '../services';
import { DeviceMap } from './DeviceMap';
import { devicePush } from './push';

// Left on, NetInfo would ping a third party. Our own server tells us whether it can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A shared file must outlive the share sheet, since the other app may read it later. */
const sharedFiles = (): Directory => new Directory(Paths.cache, 'shared');

export const deviceServices: Omit<Services, 'reportCrash'> = {
  apiUrl: buildSettings.apiUrl,
  secrets: { read: getItemAsync, write: setItemAsync, remove: deleteItemAsync },
  push: devicePush,
  PinMap: DeviceMap,
  watchNetwork: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  // React Native's FormData streams a file from its address.
  toUpload: (uri) =>
    Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob),
  // The system's own form needs no calendar permission.
  async addToCalendar(entry) {
    await createEventInCalendarAsync(entry);
  },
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
