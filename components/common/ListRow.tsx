import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Column } from "./Layout";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ListRowProps extends TouchableProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  isLarge?: boolean;
  badge?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  description,
  icon,
  tone,
  isLarge,
  badge,
  trailing,
  style,
  ...props
}: ListRowProps) {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {icon && <IconDisc icon={icon} tone={tone} size={isLarge ? 44 : 36} />}
      <Column fills>
        <AppText
          variant={isLarge ? "cardTitle" : "rowTitle"}
          color={tone === "danger" ? "danger" : "text"}
        >
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
      </Column>
      {badge}
      {trailing ?? <Icon name="chevron-forward" color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.compact,
    paddingHorizontal: SPACING.compact,
    paddingVertical: 11,
  },
});
