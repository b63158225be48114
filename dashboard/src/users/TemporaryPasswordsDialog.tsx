import { Button, Code, Group, Modal, Stack } from "@mantine/core";
import { IoDownloadOutline } from "react-icons/io5";

import type { TemporaryPassword } from "@/api/types";

import { DataTable, type Column } from "../common/DataTable";
import { Notice } from "../common/Notice";
import { Panel } from "../common/Panel";
import { RowText } from "../common/RowText";
import { t } from "../i18n";
import { PASSWORDS_FILE_NAME, saveCsv } from "./saveCsv";

const COLUMNS: Column<TemporaryPassword>[] = [
  { header: "Account", renderCell: ({ name, email }) => <RowText title={name} caption={email} /> },
  {
    header: "Temporary password",
    align: "right",
    renderCell: ({ temporaryPassword }) => (
      <Code fz="md" style={{ userSelect: "all", whiteSpace: "nowrap" }}>
        {temporaryPassword}
      </Code>
    ),
  },
];

interface TemporaryPasswordsDialogProps {
  title: string;
  passwords: TemporaryPassword[];
  onClose: () => void;
}

export function TemporaryPasswordsDialog({
  title,
  passwords,
  onClose,
}: TemporaryPasswordsDialogProps) {
  function downloadPasswords() {
    const rows = passwords.map(({ name, email, divisionName, temporaryPassword }) => ({
      Name: name,
      Email: email,
      Division: divisionName,
      "Temporary password": temporaryPassword,
    }));
    saveCsv(rows, PASSWORDS_FILE_NAME);
  }

  return (
    <Modal
      opened
      title={title}
      size={560}
      closeOnClickOutside={false}
      closeOnEscape={false}
      withCloseButton={false}
      onClose={onClose}
    >
      <Stack>
        <Notice tone="warning">
          A temporary password is shown only now. Its owner replaces it at the first sign-in.
        </Notice>
        <Panel>
          <DataTable
            label="Temporary passwords"
            columns={COLUMNS}
            rows={passwords}
            getRowKey={({ userId }) => userId}
            maxHeight={340}
          />
        </Panel>
        <Group justify="flex-end" gap="sm">
          <Button
            variant="default"
            leftSection={<IoDownloadOutline size={18} />}
            onClick={downloadPasswords}
          >
            Download CSV
          </Button>
          <Button onClick={onClose}>{t("common.done")}</Button>
        </Group>
      </Stack>
    </Modal>
  );
}
