import type { ReactNode } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

interface Props {
  /** Also called for Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** A modal window, shown while mounted. On Android it is outside the app's own gesture root. */
export function FullScreenModal({ onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
