/** Pushes through expo-notifications, with the device's own APNs or FCM token. */
import { NOTIFICATION_GROUPS, type PushTarget } from '@tamis/shared/constants/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { PushService } from '../services/push';
import { createMutedChats } from '../utils/mutedChats';

const mutedChats = createMutedChats();
let askedSinceLaunch = false;

function targetOf({ request }: Notifications.Notification): PushTarget | undefined {
  const { data } = request.content;
  return data?.screen ? (data as PushTarget) : undefined;
}

function isMuted(notification: Notifications.Notification): boolean {
  return mutedChats.isMuted(targetOf(notification));
}

/** Android lists these in its own settings, and asks for no permission until one exists. */
async function nameChannels(): Promise<void> {
  const { HIGH, LOW } = Notifications.AndroidImportance;
  for (const group of NOTIFICATION_GROUPS) {
    await Notifications.setNotificationChannelAsync(group, {
      name: i18n.t(`groups.${group}.title`, { ns: 'notifications' }),
      importance: group === 'suggestions' ? LOW : HIGH,
    });
  }
}

async function isPermitted(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || askedSinceLaunch) return granted;
  askedSinceLaunch = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function dismissMutedNotifications(): Promise<void> {
  const shown = await Notifications.getPresentedNotificationsAsync();
  for (const { request } of shown.filter(isMuted))
    await Notifications.dismissNotificationAsync(request.identifier);
}

Notifications.setNotificationHandler({
  handleNotification(notification) {
    const show = !isMuted(notification);
    return Promise.resolve({
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    });
  },
});

export const devicePush: PushService = {
  async register() {
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    if (platform === 'android') await nameChannels();
    if (!(await isPermitted())) return null;
    return { platform, token: String((await Notifications.getDevicePushTokenAsync()).data) };
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onReceive(listener) {
    function report(notification: Notifications.Notification, tapped: boolean): void {
      const target = targetOf(notification);
      // Left there, a tap would be reported again after the next sign-in.
      if (tapped) Notifications.clearLastNotificationResponse();
      if (target) listener({ target, tapped });
    }

    const unhandled = Notifications.getLastNotificationResponse();
    if (unhandled) report(unhandled.notification, true);
    const subscriptions = [
      Notifications.addNotificationReceivedListener((received) => report(received, false)),
      Notifications.addNotificationResponseReceivedListener((tap) =>
        report(tap.notification, true),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  muteChats(chatIds) {
    const unmute = mutedChats.mute(chatIds);
    void dismissMutedNotifications();
    return unmute;
  },
};
