import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_NOTES_LENGTH } from "@/api/limits";
import { DraftAttachments } from "@/components/attachments/DraftAttachments";
import { ButtonRow } from "@/components/common/ButtonRow";
import { PageBody } from "@/components/common/PageBody";
import { TextField } from "@/components/form/TextField";
import { useUserServices } from "@/context/SignedInContext";
import type { Draft } from "@/domain/draft";
import { formValuesSchema, REPORT_FORM_SCHEMAS } from "@/domain/reportForm";

import { FireFields } from "./FireFields";
import { SeizureFields } from "./SeizureFields";
import { WildlifeFields } from "./WildlifeFields";

interface Props {
  draft: Draft;
  onSaveDraft(): void;
  onContinue(): void;
}

export function DetailsStep({ draft, onSaveDraft, onContinue }: Props) {
  const { t } = useTranslation();
  const { drafts } = useUserServices();
  const form = useForm({
    resolver: zodResolver(REPORT_FORM_SCHEMAS[draft.type]),
    defaultValues: draft.values,
    mode: "onTouched",
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void drafts.updateDraft(draft.id, { values: formValuesSchema.parse(values) }),
      }),
    [subscribe, drafts, draft.id],
  );

  const footer = (
    <ButtonRow
      buttons={[
        { label: t("compose.saveDraft"), variant: "secondary", onPress: onSaveDraft },
        {
          label: t("compose.steps.review"),
          trailingIcon: "arrow-forward",
          onPress: form.handleSubmit(onContinue),
        },
      ]}
    />
  );

  return (
    <FormProvider {...form}>
      <PageBody footer={footer}>
        {draft.type === "wildlife" && <WildlifeFields />}
        {draft.type === "seizure" && <SeizureFields />}
        {draft.type === "fire" && <FireFields draft={draft} />}
        <DraftAttachments draft={draft} />
        <TextField
          name="notes"
          isOptional
          multiline
          maxLength={MAX_NOTES_LENGTH}
          placeholder={t("compose.placeholders.notes")}
        />
      </PageBody>
    </FormProvider>
  );
}
