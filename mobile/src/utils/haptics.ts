/** A tap on the hand when an action on a match or on money ends. */
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feelSuccess(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function feelFailure(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}
