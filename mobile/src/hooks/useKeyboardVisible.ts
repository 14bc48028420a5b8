/** Whether the software keyboard is visible. */
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** iOS emits the "will" events before its animation. Android emits only the "did" events. */
const KEYBOARD_EVENTS = [
  'keyboardWillShow',
  'keyboardDidShow',
  'keyboardWillHide',
  'keyboardDidHide',
] as const;

export function useKeyboardVisible(): boolean {
  const [isVisible, setVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = KEYBOARD_EVENTS.map((event) =>
      Keyboard.addListener(event, () => setVisible(event.endsWith('Show'))),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
