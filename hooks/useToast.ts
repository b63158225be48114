import { useTranslation } from "react-i18next";

import { useServices } from "@/context/AppContext";
import { getErrorCode, getErrorText } from "@/domain/errors";
import type { Toast } from "@/stores/toastStore";

export function useToast() {
  const { toastStore, device } = useServices();
  const { t } = useTranslation();

  function showToast(text: string, kind: Toast["kind"] = "success"): void {
    toastStore.setState({ toast: { text, kind } });
  }

  function showError(error: unknown): void {
    const code = getErrorCode(error);
    if (code === "unexpected") device.logError("a user action failed", error);
    showToast(getErrorText(code, t), "error");
  }

  return { showToast, showError };
}
