import { Button, Group, Modal, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";

import { t } from "../i18n";
import { ErrorNotice } from "./ErrorNotice";

interface FormDialogProps {
  title: string;
  submitLabel: string;
  mutation: { isPending: boolean; error: Error | null };
  isDestructive?: boolean;
  /** Disables the submit button, and says why beside it. */
  disabledReason?: string;
  size?: number;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog that runs one mutation. A failure shows inside it, so nothing typed is lost. */
export function FormDialog(props: FormDialogProps) {
  const { title, submitLabel, mutation, isDestructive, disabledReason, size = 480 } = props;
  return (
    <Modal opened title={title} size={size} closeOnClickOutside={false} onClose={props.onClose}>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          props.onSubmit();
        }}
      >
        <Stack>
          {props.children}
          <ErrorNotice error={mutation.error} />
          <Group justify="flex-end" gap="sm" mt={4}>
            {disabledReason && (
              <Text flex={1} size="sm" c="dimmed">
                {disabledReason}
              </Text>
            )}
            <Button variant="default" onClick={props.onClose}>
              {t("common.cancel")}
            </Button>
            <Button
              type="submit"
              color={isDestructive ? "danger" : "brand"}
              disabled={disabledReason !== undefined}
              loading={mutation.isPending}
            >
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
