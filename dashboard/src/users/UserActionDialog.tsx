import type { User } from "@/api/types";

import { ActivationDialog } from "./ActivationDialog";
import { PasswordResetDialog } from "./PasswordResetDialog";
import { StaffImportDialog } from "./StaffImportDialog";
import { UserDialog } from "./UserDialog";

export type UserAction =
  | { kind: "create" }
  | { kind: "import" }
  | { kind: "edit"; user: User }
  | { kind: "toggleActive"; user: User }
  | { kind: "resetPasswords"; users: User[] };

export function UserActionDialog({ action, onClose }: { action: UserAction; onClose: () => void }) {
  switch (action.kind) {
    case "create":
      return <UserDialog onClose={onClose} />;
    case "import":
      return <StaffImportDialog onClose={onClose} />;
    case "edit":
      return <UserDialog user={action.user} onClose={onClose} />;
    case "toggleActive":
      return <ActivationDialog user={action.user} onClose={onClose} />;
    case "resetPasswords":
      return <PasswordResetDialog users={action.users} onClose={onClose} />;
  }
}
