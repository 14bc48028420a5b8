/**
 * The dimmed layer under a sheet or a dialog. Android's back button and a tap outside close it.
 * iOS shows one modal per parent at a time: to go from one to the next, nest it or swap the content.
 */
import type { ReactNode } from 'react';
import {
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
  return (
    <Modal
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: scrim }}>
        <View style={[layout, { flex: 1, paddingTop: top + space.xl }]}>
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
