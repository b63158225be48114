import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onBack?(): void;
}

/** A page opened by a link has no screen below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The header of a pushed page. */
export function PageHeader({ title, subtitle, action, onBack = navigateBack }: Props) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />
      <Column fills>
        <AppText role="heading" variant="subtitle" isCentered>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="textSecondary" isCentered>
            {subtitle}
          </AppText>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  action: { width: MIN_TOUCH_SIZE },
});
