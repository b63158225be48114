import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { ListRow } from "@/components/common/ListRow";
import { useServices } from "@/context/AppContext";
import { getUnsyncedReports } from "@/domain/outbox";
import { useOutboxItems } from "@/hooks/useOutbox";
import { useToast } from "@/hooks/useToast";

import { SignOutBlockedDialog } from "./SignOutBlockedDialog";

export function SignOutRow() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { showError } = useToast();
  const unsyncedCount = getUnsyncedReports(useOutboxItems()).length;
  const [dialog, setDialog] = useState<"blocked" | "confirm" | null>(null);
  const closeDialog = () => setDialog(null);
  if (dialog === "blocked" && unsyncedCount === 0) setDialog(null);

  return (
    <>
      <ListRow
        icon="log-out"
        tone="danger"
        label={t("signOut.action")}
        trailing={false}
        onPress={() => setDialog(unsyncedCount > 0 ? "blocked" : "confirm")}
      />
      {dialog === "blocked" && (
        <SignOutBlockedDialog unsyncedCount={unsyncedCount} onClose={closeDialog} />
      )}
      {dialog === "confirm" && (
        <ConfirmDialog
          icon="log-out"
          tone="danger"
          title={t("signOut.title")}
          text={t("signOut.text")}
          confirmLabel={t("signOut.confirm")}
          onConfirm={() => session.signOut().catch(showError)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
