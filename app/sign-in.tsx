import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { SignInForm } from "@/components/auth/SignInForm";
import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { Column, Row } from "@/components/common/Layout";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { navigateBack } from "@/components/common/PageHeader";
import { Wordmark } from "@/components/common/Wordmark";
import { LanguageButton } from "@/components/settings/LanguageButton";
import { useServices } from "@/context/AppContext";
import { useColors, useTheme } from "@/context/ThemeContext";
import { OFFLINE_SESSION_DAYS } from "@/domain/session";
import { useSignedInState } from "@/hooks/useSignedInState";
import { SPACING } from "@/theme";

// Keeps the Sign in button visible below the focused field.
const KEYBOARD_CLEARANCE = 110;

export default function SignInScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const isDark = useTheme().colorScheme === "dark";
  const { isLocked } = useStore(useServices().session.store);
  const canGoBack = useSignedInState() !== null;
  const days = OFFLINE_SESSION_DAYS;

  return (
    <Page>
      <LinearGradient
        colors={[colors.pageBackground, colors.brandTint]}
        locations={[0.3, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <Column gap="lg" style={styles.content}>
          <Row>
            {canGoBack && (
              <IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />
            )}
            <Wordmark />
            <LanguageButton />
          </Row>
          <Column gap="xs">
            <AppText role="heading" variant="title">
              {t("signIn.title")}
            </AppText>
            <AppText variant="body" color="textSecondary">
              {t("signIn.subtitle")}
            </AppText>
          </Column>
          {isLocked && (
            <Notice
              tone="warning"
              icon="time"
              title={t("signIn.lockedTitle", { days })}
              text={t("signIn.lockedText")}
            />
          )}
          <SignInForm />
          <AppText color="textSecondary" isCentered>
            {t("signIn.help", { days })}
          </AppText>
        </Column>
        <Image
          source={require("@/assets/brand/sign-in-illustration.svg")}
          alt=""
          style={[styles.illustration, isDark && styles.dimmed]}
        />
      </KeyboardAwareScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: "space-between" },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  illustration: { width: "100%", aspectRatio: 390 / 230, marginTop: -SPACING.sm },
  dimmed: { opacity: 0.55 },
});
