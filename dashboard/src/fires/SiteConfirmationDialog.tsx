import { Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";

import type { PersistentSite } from "@/api/types";
import { formatPosition } from "@/utils/formatNumber";

import { api, callApi } from "../api/client";
import { FormDialog } from "../common/FormDialog";

export function SiteConfirmationDialog({
  site,
  onClose,
}: {
  site: PersistentSite;
  onClose: () => void;
}) {
  const { id, isConfirmed } = site;
  const mutation = useMutation({
    mutationFn: () =>
      callApi(
        api.request(isConfirmed ? "delete" : "put", "/persistent-sites/{id}/confirmation", {
          params: { path: { id } },
        }),
      ),
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={isConfirmed ? "Withdraw the confirmation?" : "Confirm as industrial?"}
      submitLabel={isConfirmed ? "Withdraw" : "Confirm"}
      mutation={mutation}
      onSubmit={mutation.mutate}
      onClose={onClose}
    >
      <Text>
        Persistent hotspots within 500 m of {formatPosition(site)} will{" "}
        {isConfirmed
          ? "raise alerts again."
          : "stay on the map, but raise no more alerts. Confirm only a known plant, mine or kiln."}
      </Text>
    </FormDialog>
  );
}
