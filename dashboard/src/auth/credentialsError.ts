import type { FieldError } from "react-hook-form";

import { PASSWORD_LIMITS } from "@/api/limits";
import type { CredentialsValidationCode } from "@/domain/credentials";

import { t } from "../i18n";

export function getCredentialsError(error: FieldError | undefined): string | undefined {
  const code = error?.message as CredentialsValidationCode | undefined;
  return code && t(`validation.${code}`, { minLength: PASSWORD_LIMITS.minLength });
}
