import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme";

import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { FullScreenModal } from "./FullScreenModal";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { SheetPanel } from "./SheetPanel";

interface Props {
  title: string;
  /** For a list, whose height must not jump while the user filters it. */
  isFullHeight?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, isFullHeight, onClose, children }: Props) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + SPACING.lg;
  return (
    <FullScreenModal onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop }]}>
        <Backdrop onPress={onClose} />
        <SheetPanel style={isFullHeight ? styles.fullHeight : styles.fitted}>
          <Row isSpread>
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </Row>
          {children}
        </SheetPanel>
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  fullHeight: { flex: 1 },
  fitted: { flexShrink: 1 },
});
