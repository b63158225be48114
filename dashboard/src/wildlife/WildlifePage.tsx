import { Box, Stack } from "@mantine/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { IoPawOutline } from "react-icons/io5";
import { z } from "zod";

import { WILDLIFE_LIMITS } from "@/api/limits";
import { joinParts } from "@/utils/text";

import { api, callApi } from "../api/client";
import { useSession } from "../auth/sessionContext";
import { FilterSelect } from "../common/FilterSelect";
import { Panel } from "../common/Panel";
import { QueryContent } from "../common/QueryContent";
import { StatisticsFilterControls } from "../common/StatisticsFilterControls";
import { useStatisticsFilters } from "../common/useStatisticsFilters";
import { useUrlFilters } from "../common/useUrlFilters";
import { t } from "../i18n";
import { PageHeader } from "../shell/PageHeader";
import { ConflictTable } from "./ConflictTable";
import { MovementPanel } from "./MovementPanel";
import { SpeciesList } from "./SpeciesList";

const FILTER_SHAPE = { species: z.string().min(1).max(WILDLIFE_LIMITS.species.maxLength) };

export function WildlifePage() {
  const { scopeName } = useSession();
  const statisticsFilters = useStatisticsFilters(30);
  const { filters, updateFilters } = useUrlFilters(FILTER_SHAPE);
  const { species } = filters;
  const filter = { ...statisticsFilters.filter, species };
  const query = useQuery({
    queryKey: ["statistics", "wildlife", filter],
    queryFn: () => callApi(api.GET("/statistics/wildlife", { params: { query: filter } })),
    placeholderData: keepPreviousData,
  });
  const speciesNames = new Set(query.data?.species.map((count) => count.species));
  if (species) speciesNames.add(species);
  const selectSpecies = (nextSpecies: string | undefined) =>
    updateFilters({ species: nextSpecies });

  return (
    <>
      <PageHeader title="Wildlife" subtitle={joinParts(scopeName, "Movement and conflict")}>
        <FilterSelect
          label={t("fields.species")}
          anyLabel="All species"
          leftSection={<IoPawOutline size={18} />}
          searchable
          w={200}
          options={[...speciesNames].map((name) => ({ value: name, label: name }))}
          value={species}
          onChange={selectSpecies}
        />
        <StatisticsFilterControls {...statisticsFilters} />
      </PageHeader>
      <Box className="split-layout" flex={1}>
        <MovementPanel filter={filter} />
        <Stack>
          <Panel title="Species reported">
            <QueryContent query={query}>
              {(statistics) => (
                <SpeciesList
                  speciesCounts={statistics.species}
                  selectedSpecies={species}
                  onSelect={selectSpecies}
                />
              )}
            </QueryContent>
          </Panel>
          <Panel title="Conflicts" caption={species} flex={1}>
            <QueryContent query={query}>
              {({ conflicts }) => <ConflictTable conflicts={conflicts} />}
            </QueryContent>
          </Panel>
        </Stack>
      </Box>
    </>
  );
}
