import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useServices } from "@/context/AppContext";
import { RADIUS } from "@/theme";

import { AppText } from "./AppText";
import { Column, Row } from "./Layout";

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row gap="compact" fills>
      <Image source={require("@/assets/brand/icon.png")} alt="" style={styles.logo} />
      <Column fills>
        <AppText variant="subtitle" color="brand" isLatin>
          {t("common.appName")}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {useServices().departmentName}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  logo: { width: 46, height: 46, borderRadius: RADIUS.md },
});
