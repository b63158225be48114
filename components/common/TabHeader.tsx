import { StyleSheet } from "react-native";

import { SPACING } from "@/theme";

import { AppText } from "./AppText";
import { Row } from "./Layout";

export function TabHeader({ title, note }: { title: string; note?: string }) {
  return (
    <Row isSpread style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {note !== undefined && <AppText color="textSecondary">{note}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.md },
});
