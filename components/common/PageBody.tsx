import { createContext, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/context/ThemeContext";
import { useLayoutHeight } from "@/hooks/useLayoutHeight";
import { SPACING } from "@/theme";

/** Scrolls the enclosing form so that a view is at its top. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** Scrolling content above a fixed footer. Both stay clear of the keyboard. */
export function PageBody({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, onFooterLayout] = useLayoutHeight();

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SPACING.sm }),
    );
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(footer ? footerHeight - bottom : 0) + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, !footer && { marginBottom: bottom }]}
        >
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={onFooterLayout}
          style={[
            styles.footer,
            {
              paddingBottom: bottom + SPACING.compact,
              backgroundColor: colors.pageBackground,
              borderColor: colors.border,
            },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.compact,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
  },
});
