import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Row } from "./Layout";

export function SectionLabel({ label, hint }: { label: string; hint?: string }) {
  return (
    <Row isSpread>
      <AppText role="heading" variant="smallBold" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {hint !== undefined && (
        <AppText variant="small" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: "uppercase" },
  hint: { textAlign: "right" },
});
