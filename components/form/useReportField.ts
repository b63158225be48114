import { use, useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { ScrollToViewContext } from "@/components/common/PageBody";
import type { FormValues, NumberLimits, ValidationCode } from "@/domain/reportForm";
import { formatNumber } from "@/utils/formatNumber";

/** Binds a field of the report form. The first invalid field's `containerRef` scrolls into view. */
export function useReportField<Name extends keyof FormValues>(name: Name, limits?: NumberLimits) {
  const { t } = useTranslation();
  const scrollToView = use(ScrollToViewContext);
  const containerRef = useRef<View>(null);
  const {
    field: { ref: registerControl, value, onChange, onBlur },
    fieldState,
  } = useController<FormValues, Name>({ name });

  useEffect(() => {
    registerControl({ focus: () => containerRef.current && scrollToView?.(containerRef.current) });
  }, [registerControl, scrollToView]);

  const code = fieldState.error?.message as ValidationCode | undefined;
  const range = {
    minimum: formatNumber(limits?.minimum ?? 0),
    maximum: formatNumber(limits?.maximum ?? 0),
  };
  return {
    containerRef,
    value,
    onChange,
    onBlur,
    range,
    errorText: code && t(`validation.${code}`, range),
  };
}
