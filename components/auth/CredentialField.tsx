import { useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_EMAIL_LENGTH, PASSWORD_LIMITS } from "@/api/limits";
import { AppText } from "@/components/common/AppText";
import { ErrorText } from "@/components/common/ErrorText";
import { IconButton } from "@/components/common/IconButton";
import { Column } from "@/components/common/Layout";
import { TextBox, type TextBoxProps } from "@/components/common/TextBox";
import type { CredentialsValidationCode } from "@/domain/credentials";

interface Props<Values extends FieldValues> extends TextBoxProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  isPassword?: boolean;
}

export function CredentialField<Values extends FieldValues>({
  control,
  name,
  isPassword,
  ...props
}: Props<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const code = fieldState.error?.message as CredentialsValidationCode | undefined;

  const revealButton = (
    <IconButton
      isPlain
      icon={isRevealed ? "eye-off-outline" : "eye-outline"}
      label={t(isRevealed ? "signIn.hidePassword" : "signIn.showPassword")}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <Column gap="sm">
      <AppText variant="bodyBold" aria-hidden>
        {props.label}
      </AppText>
      <TextBox
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        autoCapitalize="none"
        autoCorrect={false}
        icon={isPassword ? "lock-closed-outline" : "mail-outline"}
        maxLength={isPassword ? PASSWORD_LIMITS.maxLength : MAX_EMAIL_LENGTH}
        secureTextEntry={isPassword && !isRevealed}
        trailing={isPassword ? revealButton : undefined}
        {...props}
      />
      <ErrorText text={code && t(`validation.${code}`, { minLength: PASSWORD_LIMITS.minLength })} />
    </Column>
  );
}
