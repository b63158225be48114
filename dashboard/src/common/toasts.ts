import { notifications } from "@mantine/notifications";

import { getErrorMessage } from "../api/errorMessage";

const TOAST_OPTIONS = { withBorder: true, closeButtonProps: { "aria-label": "Dismiss" } };

export function showSuccessToast(message: string) {
  notifications.show({ ...TOAST_OPTIONS, message });
}

export function showErrorToast(error: Error) {
  notifications.show({
    ...TOAST_OPTIONS,
    message: getErrorMessage(error),
    color: "danger",
    autoClose: false,
  });
}
