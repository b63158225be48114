import { SimpleGrid, Stack } from "@mantine/core";
import dayjs from "dayjs";

import { formatTime } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

import { useSession } from "../auth/sessionContext";
import { getRangeEndingOn } from "../common/dateRange";
import { StatisticsFilterControls } from "../common/StatisticsFilterControls";
import { useNow } from "../common/useNow";
import { useStatisticsFilters } from "../common/useStatisticsFilters";
import { FireTrendPanel } from "../fires/FireTrendPanel";
import { PageHeader } from "../shell/PageHeader";
import { FireMapPanel } from "./FireMapPanel";
import { LatestReportsPanel } from "./LatestReportsPanel";
import { OverviewCounts } from "./OverviewCounts";
import { SetupNotice } from "./SetupNotice";

const MIN_TREND_DAY_COUNT = 7;

export function OverviewPage() {
  const { isAdmin, scopeName } = useSession();
  const now = useNow();
  const filters = useStatisticsFilters(1);
  const { range, filter } = filters;
  const lastWeek = getRangeEndingOn(range.to, MIN_TREND_DAY_COUNT);

  return (
    <>
      <PageHeader
        title="Overview"
        subtitle={joinParts(scopeName, dayjs(now).format("dddd, D MMMM YYYY"), formatTime(now))}
      >
        <StatisticsFilterControls {...filters} />
      </PageHeader>
      {isAdmin && <SetupNotice />}
      <OverviewCounts range={range} filter={filter} />
      <SimpleGrid cols={{ base: 1, md: 2 }} flex={1}>
        <FireMapPanel divisionId={filter.divisionId} />
        <Stack>
          <LatestReportsPanel divisionId={filter.divisionId} />
          <FireTrendPanel
            range={range.from < lastWeek.from ? range : lastWeek}
            divisionId={filter.divisionId}
          />
        </Stack>
      </SimpleGrid>
    </>
  );
}
