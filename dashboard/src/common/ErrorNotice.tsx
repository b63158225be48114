import { getErrorMessage } from "../api/errorMessage";
import { Notice } from "./Notice";

export function ErrorNotice({ error }: { error: Error | null }) {
  return error && <Notice tone="danger">{getErrorMessage(error)}</Notice>;
}
