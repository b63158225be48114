import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import type { ReportType } from "@/api/types";
import { Button } from "@/components/common/Button";
import { ChipGroup } from "@/components/common/ChipGroup";
import { Column } from "@/components/common/Layout";
import { SectionLabel } from "@/components/common/SectionLabel";
import { Sheet } from "@/components/common/Sheet";
import { useTypeOptions } from "@/components/reports/useTypeOptions";
import { useSession, useUserServices } from "@/context/SignedInContext";

export interface ReviewFilter {
  type?: ReportType;
  division?: { id: string; name: string };
}

interface Props {
  filter: ReviewFilter;
  onChange(filter: ReviewFilter): void;
  onClose(): void;
}

export function ReviewFilterSheet({ filter, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const typeOptions = useTypeOptions();
  const isAdministrator = useSession().user.role === "admin";
  const { boundariesQuery } = useUserServices().mapData;
  const divisions =
    useQuery({ ...boundariesQuery, enabled: isAdministrator }).data?.data.divisions ?? [];

  return (
    <Sheet title={t("review.filter")} onClose={onClose}>
      <ScrollView>
        <Column gap="compact">
          <SectionLabel label={t("review.type")} />
          <ChipGroup
            options={typeOptions}
            selection={filter.type ?? "all"}
            onPress={(value) => onChange({ ...filter, type: value === "all" ? undefined : value })}
          />
          {isAdministrator && (
            <>
              <SectionLabel label={t("fields.division")} />
              <ChipGroup
                options={[
                  { value: "all", label: t("session.allDivisions") },
                  ...divisions.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                selection={filter.division?.id ?? "all"}
                onPress={(value) =>
                  onChange({ ...filter, division: divisions.find(({ id }) => id === value) })
                }
              />
            </>
          )}
        </Column>
      </ScrollView>
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
