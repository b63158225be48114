import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { GradientFill } from "@/components/common/GradientFill";
import { Column, Row } from "@/components/common/Layout";
import { Pill } from "@/components/common/Pill";
import { useSession } from "@/context/SignedInContext";
import { getScopeLabel } from "@/domain/session";
import { RADIUS } from "@/theme";
import { getInitials } from "@/utils/text";

export function IdentityCard() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Card>
      <Row gap="compact">
        <View aria-hidden style={styles.avatar}>
          <GradientFill tone="brand" radius={RADIUS.pill} />
          <AppText variant="subtitle" color="onGradient" allowFontScaling={false} isLatin>
            {getInitials(user.name)}
          </AppText>
        </View>
        <Column fills>
          <AppText variant="subtitle">{user.name}</AppText>
          <AppText color="textSecondary">{user.email}</AppText>
        </Column>
      </Row>
      <Row wraps>
        <Pill tone="brand" icon="location" label={getScopeLabel(user, t)} />
        <Pill tone="neutral" icon="person" label={t(`role.${user.role}`)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 56, height: 56, alignItems: "center", justifyContent: "center" },
});
