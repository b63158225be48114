import { Stack } from "@mantine/core";
import { useState } from "react";

import type { PersistentSite } from "@/api/types";
import { joinParts } from "@/utils/text";

import { useSession } from "../auth/sessionContext";
import { StatisticsFilterControls } from "../common/StatisticsFilterControls";
import { useStatisticsFilters } from "../common/useStatisticsFilters";
import { PageHeader } from "../shell/PageHeader";
import { DivisionFiresPanel } from "./DivisionFiresPanel";
import { FireTrendPanel } from "./FireTrendPanel";
import { HealthPanel } from "./HealthPanel";
import { HotspotMapPanel } from "./HotspotMapPanel";
import { PersistentSitesPanel } from "./PersistentSitesPanel";

export function FiresPage() {
  const { scopeName } = useSession();
  const { range, filter, updateFilters } = useStatisticsFilters(7);
  const [focusedSite, setFocusedSite] = useState<PersistentSite>();

  function locateSite(site: PersistentSite) {
    setFocusedSite(site);
    window.scrollTo({ top: 0 });
  }

  return (
    <>
      <PageHeader
        title="Fires"
        subtitle={joinParts(scopeName, "Satellite detections and the response to them")}
      >
        <StatisticsFilterControls
          range={range}
          filter={filter}
          updateFilters={(changes) => {
            setFocusedSite(undefined);
            updateFilters(changes);
          }}
        />
      </PageHeader>
      <div className="split-layout">
        <HotspotMapPanel filter={filter} focusedSite={focusedSite} />
        <Stack>
          <FireTrendPanel range={range} divisionId={filter.divisionId} />
          <HealthPanel />
        </Stack>
      </div>
      <DivisionFiresPanel filter={filter} />
      <PersistentSitesPanel divisionId={filter.divisionId} onLocate={locateSite} />
    </>
  );
}
