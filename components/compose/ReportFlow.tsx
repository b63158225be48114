import { useIsMutating } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { ReportType } from "@/api/types";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { navigateBack, PageHeader } from "@/components/common/PageHeader";
import { useUserServices } from "@/context/SignedInContext";
import { keepHotspotLink } from "@/domain/hotspot";
import type { ReportLocation } from "@/domain/location";
import { useBackHandler } from "@/hooks/useBackHandler";
import { useDraft } from "@/hooks/useOutbox";
import { useToast } from "@/hooks/useToast";
import { SPACING } from "@/theme";

import { DetailsStep } from "./DetailsStep";
import { FlowProgress, type FlowStep } from "./FlowProgress";
import { LocationStep } from "./LocationStep";
import { ReviewStep, SUBMIT_MUTATION_KEY } from "./ReviewStep";

/** Location, details and review, for every report type. The draft exists from the first location. */
export function ReportFlow({ draftId, type }: { draftId: string; type: ReportType }) {
  const { t } = useTranslation();
  const { drafts } = useUserServices();
  const { showToast } = useToast();
  const draft = useDraft(draftId);
  const hasSaveFailed = useStore(drafts.saveFailureStore, (failures) => failures[draftId] ?? false);
  const isSubmitting = useIsMutating({ mutationKey: SUBMIT_MUTATION_KEY }) > 0;
  const [step, setStep] = useState<FlowStep>(draft ? "details" : "location");

  function saveLocation(location: ReportLocation): void {
    if (draft) {
      void drafts.updateDraft(draftId, { location: keepHotspotLink(draft.location, location) });
    } else {
      void drafts.createDraft(draftId, type, location);
    }
    setStep("details");
  }

  async function saveAndLeave(): Promise<void> {
    const isSaved = await drafts.updateDraft(draftId, {});
    if (!isSaved) return showToast(t("errors.save_failed"), "error");
    showToast(t("compose.draftSaved"));
    navigateBack();
  }

  function goBack(): void {
    if (isSubmitting) return;
    if (step === "location") navigateBack();
    else setStep(step === "review" ? "details" : "location");
  }
  useBackHandler(goBack);

  function renderStep() {
    if (step === "location" || !draft) {
      return <LocationStep type={type} savedLocation={draft?.location} onConfirm={saveLocation} />;
    }
    return step === "details" ? (
      <DetailsStep draft={draft} onSaveDraft={saveAndLeave} onContinue={() => setStep("review")} />
    ) : (
      <ReviewStep draft={draft} onSaveDraft={saveAndLeave} onEdit={setStep} />
    );
  }

  return (
    <Page>
      <PageHeader
        title={step === "review" ? t("compose.reviewTitle") : t(`reportName.${type}`)}
        onBack={goBack}
      />
      <FlowProgress step={step} />
      {hasSaveFailed && (
        <View style={styles.notice}>
          <Notice
            isAnnounced
            tone="danger"
            icon="alert-circle"
            title={t("compose.notSavedTitle")}
            text={t("compose.notSavedText")}
          />
        </View>
      )}
      {renderStep()}
      {/* A change made while Submit waits for the server would start an edit of the sent report. */}
      {isSubmitting && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
