import { useTranslation } from "react-i18next";

import { DialogBox, type DialogBoxProps } from "./DialogBox";

interface Props extends Omit<DialogBoxProps, "buttons"> {
  confirmLabel: string;
  onConfirm(): void;
}

/** Both buttons close the dialog. */
export function ConfirmDialog({ confirmLabel, onConfirm, ...props }: Props) {
  const { t } = useTranslation();

  function handleConfirm(): void {
    props.onClose();
    onConfirm();
  }

  return (
    <DialogBox
      {...props}
      buttons={[
        { label: t("common.cancel"), variant: "secondary", onPress: props.onClose },
        {
          label: confirmLabel,
          variant: props.tone === "danger" ? "destructive" : "primary",
          onPress: handleConfirm,
        },
      ]}
    />
  );
}
