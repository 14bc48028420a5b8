/**
 * The dimmed layer under a sheet or a dialog. Android's back button and a tap outside close it.
 * iOS shows one modal per parent at a time: to go from one to the next, nest it or swap the content.
 */
import { useIsFocused } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '../../constants/theme';

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

export function Overlay({
  visible,
  title,
  onClose,
  layout,
  children,
}: OverlayProps & { layout: ViewStyle }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { scrim } = useColors();
  // A Modal covers every screen, including one that a notification or a link pushes over its own.
  const isPresented = useIsFocused() && visible;

  // KeyboardAvoidingView ignores a keyboard that is already open when it mounts.
  useLayoutEffect(() => {
    if (isPresented) Keyboard.dismiss();
  }, [isPresented]);

  return (
    <Modal
      visible={isPresented}
      aria-label={title}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: scrim }}>
        <View
          onAccessibilityEscape={onClose}
          style={[layout, { flex: 1, paddingTop: top + space.xl }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
