import { Avatar, Checkbox, Group, VisuallyHidden } from "@mantine/core";
import {
  IoBanOutline,
  IoCheckmarkCircleOutline,
  IoCreateOutline,
  IoKeyOutline,
} from "react-icons/io5";

import type { User } from "@/api/types";
import { formatAge } from "@/utils/formatDate";
import { getInitials } from "@/utils/text";

import { useSession } from "../auth/sessionContext";
import { DataTable, type Column } from "../common/DataTable";
import { RowMenu } from "../common/RowMenu";
import { RowText } from "../common/RowText";
import { useNow } from "../common/useNow";
import { t } from "../i18n";
import type { UserAction } from "./UserActionDialog";
import { UserStatusPill } from "./UserStatusPill";

interface UserTableProps {
  users: User[];
  selectedUsers: User[];
  onSelectionChange: (users: User[]) => void;
  onAction: (action: UserAction) => void;
}

export function UserTable({ users, selectedUsers, onSelectionChange, onAction }: UserTableProps) {
  const now = useNow();
  // A reset ends the account's sessions, so its own administrator would never see the new password.
  const ownId = useSession().user.id;
  const selectableUsers = users.filter(({ id }) => id !== ownId);
  const selectedIds = new Set(selectedUsers.map(({ id }) => id));

  function renderCheckbox(label: string, targets: User[]) {
    const targetIds = new Set(targets.map(({ id }) => id));
    const isChecked = targets.every(({ id }) => selectedIds.has(id));
    function toggleTargets() {
      const otherUsers = selectedUsers.filter(({ id }) => !targetIds.has(id));
      onSelectionChange(isChecked ? otherUsers : [...otherUsers, ...targets]);
    }
    return (
      targets.length > 0 && (
        <Checkbox aria-label={label} checked={isChecked} onChange={toggleTargets} />
      )
    );
  }

  function getMenuItems(user: User) {
    const edit = {
      label: t("common.edit"),
      icon: IoCreateOutline,
      onClick: () => onAction({ kind: "edit", user }),
    };
    const reset = {
      label: "Reset password",
      icon: IoKeyOutline,
      onClick: () => onAction({ kind: "resetPasswords", users: [user] }),
    };
    const toggleActive = {
      label: user.active ? "Deactivate" : "Reactivate",
      icon: user.active ? IoBanOutline : IoCheckmarkCircleOutline,
      isDestructive: user.active,
      onClick: () => onAction({ kind: "toggleActive", user }),
    };
    return user.id === ownId ? [edit, toggleActive] : [edit, reset, toggleActive];
  }

  const columns: Column<User>[] = [
    {
      header: renderCheckbox("Select all shown", selectableUsers),
      width: 48,
      renderCell: (user) => user.id !== ownId && renderCheckbox(`Select ${user.name}`, [user]),
    },
    {
      header: "Name",
      renderCell: ({ id, name, email, active }) => (
        <Group gap="sm" wrap="nowrap">
          <Avatar color={active ? "brand" : "neutral"} visibleFrom="md" aria-hidden>
            {getInitials(name)}
          </Avatar>
          <RowText title={id === ownId ? `${name} (you)` : name} caption={email} />
        </Group>
      ),
    },
    {
      header: "Role",
      renderCell: ({ role, divisionName }) => (
        <RowText title={t(`role.${role}`)} caption={divisionName} />
      ),
    },
    {
      header: "Last contact",
      renderCell: ({ lastContactAt }) =>
        lastContactAt ? formatAge(lastContactAt, now, t) : "Never",
    },
    { header: "Status", renderCell: (user) => <UserStatusPill user={user} /> },
    {
      header: <VisuallyHidden>Actions</VisuallyHidden>,
      align: "right",
      width: 76,
      renderCell: (user) => <RowMenu rowName={user.name} items={getMenuItems(user)} />,
    },
  ];

  return (
    <DataTable
      label="Accounts"
      columns={columns}
      rows={users}
      getRowKey={({ id }) => id}
      isRowHighlighted={({ id }) => selectedIds.has(id)}
      minWidth={720}
    />
  );
}
