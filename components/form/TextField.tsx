import { useTranslation } from "react-i18next";

import { TextBox, type TextBoxProps } from "@/components/common/TextBox";
import type { NumberLimits } from "@/domain/reportForm";

import { FieldFrame } from "./FieldFrame";
import { useReportField } from "./useReportField";

export interface TextFieldProps extends Omit<TextBoxProps, "label"> {
  name:
    | "notes"
    | "behaviour"
    | "quantity"
    | "valueInr"
    | "vehicleNo"
    | "caseNo"
    | "areaHa"
    | "resources";
  isOptional?: boolean;
  limits?: NumberLimits;
}

export function TextField({ name, isOptional, limits, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const { containerRef, value, onChange, onBlur, errorText } = useReportField(name, limits);
  const label = t(`fields.${name}`);
  return (
    <FieldFrame
      ref={containerRef}
      label={label}
      hint={isOptional ? t("common.optional") : undefined}
      errorText={errorText}
    >
      <TextBox
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={errorText !== undefined}
        {...props}
      />
    </FieldFrame>
  );
}
