import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "@/context/ThemeContext";
import { RADIUS, SPACING } from "@/theme";

import { Card } from "./Card";
import { Column, Row } from "./Layout";

const CARD_COUNT = 4;

/** Placeholder cards for content that is loading. */
export function Skeleton() {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().disabled };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="compact">
            <View style={[styles.disc, fill]} />
            <Column gap="sm" fills>
              <View style={[styles.line, fill, { width: "60%" }]} />
              <View style={[styles.line, fill, { width: "85%" }]} />
              <View style={[styles.line, fill, { width: "35%" }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  disc: { width: 44, height: 44, borderRadius: RADIUS.pill },
  line: { height: 12, borderRadius: RADIUS.pill },
});
