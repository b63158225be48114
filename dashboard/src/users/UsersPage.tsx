import { Box, Button, Group } from "@mantine/core";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { IoAdd, IoCloudUploadOutline } from "react-icons/io5";
import { z } from "zod";

import { roleValues, type User } from "@/api/types";

import { api, callApi } from "../api/client";
import { CURSOR_PAGINATION } from "../api/queries";
import { DivisionFilter } from "../common/DivisionFilter";
import { FilterSelect } from "../common/FilterSelect";
import { formatCount } from "../common/format";
import { NoMatch } from "../common/NoMatch";
import { Notice } from "../common/Notice";
import { PagedList } from "../common/PagedList";
import { Panel } from "../common/Panel";
import { SearchInput } from "../common/SearchInput";
import { divisionIdSchema, searchTextSchema, useUrlFilters } from "../common/useUrlFilters";
import { PageHeader } from "../shell/PageHeader";
import { OpenStaffImports } from "./OpenStaffImports";
import { UserActionDialog, type UserAction } from "./UserActionDialog";
import { ROLE_OPTIONS } from "./userForm";
import { UserTable } from "./UserTable";

const FILTER_SHAPE = {
  q: searchTextSchema,
  role: z.enum(roleValues),
  status: z.enum(["active", "deactivated"]),
  divisionId: divisionIdSchema,
};

export function UsersPage() {
  const [action, setAction] = useState<UserAction>();
  const [selectedUsers, setSelectedUsers] = useState<User[]>([]);
  const { filters, updateFilters, hasFilters, clearFilters } = useUrlFilters(FILTER_SHAPE);
  const { status, ...otherFilters } = filters;
  const apiFilter = { ...otherFilters, active: status && status === "active" };
  const query = useInfiniteQuery({
    queryKey: ["users", apiFilter],
    queryFn: ({ pageParam: cursor }) =>
      callApi(api.GET("/users", { params: { query: { ...apiFilter, cursor } } })),
    ...CURSOR_PAGINATION,
  });
  const totalCount = query.data?.pages[0]?.totalCount;

  const selectionActions = (
    <Group gap={8}>
      <Button variant="subtle" color="info" size="sm" onClick={() => setSelectedUsers([])}>
        Clear selection
      </Button>
      <Button
        color="info"
        size="sm"
        onClick={() => setAction({ kind: "resetPasswords", users: selectedUsers })}
      >
        Reset passwords
      </Button>
    </Group>
  );

  return (
    <>
      <PageHeader
        title="Users"
        subtitle={
          totalCount === undefined
            ? "Staff accounts"
            : formatCount(totalCount, hasFilters ? "matching account" : "account")
        }
      >
        <Button
          variant="default"
          leftSection={<IoCloudUploadOutline size={20} />}
          onClick={() => setAction({ kind: "import" })}
        >
          Import staff
        </Button>
        <Button leftSection={<IoAdd size={20} />} onClick={() => setAction({ kind: "create" })}>
          New account
        </Button>
      </PageHeader>
      <OpenStaffImports />
      <Group role="search" gap={8}>
        <SearchInput
          label="Search by name or email"
          value={filters.q}
          onChange={(q) => updateFilters({ q })}
        />
        <FilterSelect
          label="Role"
          anyLabel="All roles"
          options={ROLE_OPTIONS}
          value={filters.role}
          onChange={(role) => updateFilters({ role })}
        />
        <FilterSelect
          label="Status"
          anyLabel="Any status"
          options={[
            { value: "active", label: "Active" },
            { value: "deactivated", label: "Deactivated" },
          ]}
          value={status}
          onChange={(nextStatus) => updateFilters({ status: nextStatus })}
        />
        <DivisionFilter
          value={filters.divisionId}
          onChange={(divisionId) => updateFilters({ divisionId })}
        />
      </Group>
      <Panel>
        <PagedList
          query={query}
          emptyState={<NoMatch title="No matching accounts" onClear={clearFilters} />}
        >
          {(users) => (
            <UserTable
              users={users}
              selectedUsers={selectedUsers}
              onSelectionChange={setSelectedUsers}
              onAction={setAction}
            />
          )}
        </PagedList>
      </Panel>
      {selectedUsers.length > 0 && (
        <Box pos="sticky" bottom={16} bdrs="md" style={{ boxShadow: "var(--mantine-shadow-lg)" }}>
          <Notice tone="info" action={selectionActions}>
            {formatCount(selectedUsers.length, "account")} selected
          </Notice>
        </Box>
      )}
      {action && <UserActionDialog action={action} onClose={() => setAction(undefined)} />}
    </>
  );
}
