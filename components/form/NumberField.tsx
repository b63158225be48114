import type { NumberLimits } from "@/domain/reportForm";

import { TextField, type TextFieldProps } from "./TextField";

export const MAX_NUMBER_LENGTH = 20;

export function NumberField(props: TextFieldProps & { limits: NumberLimits }) {
  return (
    <TextField
      inputMode="decimal"
      maxLength={MAX_NUMBER_LENGTH}
      style={{ fontWeight: "700" }}
      {...props}
    />
  );
}
