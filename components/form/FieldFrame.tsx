import type { ReactNode, Ref } from "react";
import { View } from "react-native";

import { ErrorText } from "@/components/common/ErrorText";
import { SectionLabel } from "@/components/common/SectionLabel";
import { SPACING } from "@/theme";

interface Props {
  ref: Ref<View>;
  label?: string;
  hint?: string;
  errorText: string | undefined;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function FieldFrame({ ref, label, hint, errorText, children }: Props) {
  return (
    <View ref={ref} collapsable={false} style={{ gap: SPACING.sm }}>
      {label !== undefined && <SectionLabel label={label} hint={hint} />}
      {children}
      <ErrorText text={errorText} />
    </View>
  );
}
