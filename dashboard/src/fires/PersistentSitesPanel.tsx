import { Anchor, Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { IoCheckmarkCircle, IoNotifications } from "react-icons/io5";
import { MdFactory } from "react-icons/md";

import type { PersistentSite } from "@/api/types";
import { formatDate } from "@/utils/formatDate";
import { formatPosition } from "@/utils/formatNumber";
import { joinParts } from "@/utils/text";

import { api, callApi } from "../api/client";
import { DataTable, type Column } from "../common/DataTable";
import { formatCount } from "../common/format";
import { Panel } from "../common/Panel";
import { QueryContent } from "../common/QueryContent";
import { RowText } from "../common/RowText";
import { StateMessage } from "../common/StateMessage";
import { TonePill } from "../common/TonePill";
import { t } from "../i18n";
import { SiteConfirmationDialog } from "./SiteConfirmationDialog";

interface PersistentSitesPanelProps {
  divisionId: string | undefined;
  onLocate: (site: PersistentSite) => void;
}

export function PersistentSitesPanel({ divisionId, onLocate }: PersistentSitesPanelProps) {
  const [editedSite, setEditedSite] = useState<PersistentSite>();
  const query = useQuery({
    queryKey: ["persistentSites", divisionId],
    queryFn: () => callApi(api.GET("/persistent-sites", { params: { query: { divisionId } } })),
  });

  const columns: Column<PersistentSite>[] = [
    {
      header: "Site",
      renderCell: (site) => (
        <RowText
          title={site.divisionName ?? "Outside every division"}
          caption={
            <Anchor
              component="button"
              inherit
              title="Show on the map"
              onClick={() => onLocate(site)}
            >
              {formatPosition(site)}
            </Anchor>
          }
        />
      ),
    },
    {
      header: "Detected",
      renderCell: (site) => (
        <RowText
          title={`${formatCount(site.hotspotCount, "hotspot")} on ${formatCount(site.dayCount, "day")}`}
          caption={`${formatDate(site.firstDetectedAt, t)} to ${formatDate(site.lastDetectedAt, t)}`}
        />
      ),
    },
    {
      header: "Status",
      renderCell: (site) =>
        site.isConfirmed ? (
          <TonePill
            label={joinParts("Industrial", site.confirmedByName)}
            icon={IoCheckmarkCircle}
            tone="neutral"
          />
        ) : (
          <TonePill label="Raises alerts" icon={IoNotifications} tone="warning" />
        ),
    },
    {
      header: "Action",
      align: "right",
      renderCell: (site) => (
        <Button
          variant={site.isConfirmed ? "default" : "light"}
          size="sm"
          onClick={() => setEditedSite(site)}
        >
          {site.isConfirmed ? "Withdraw" : "Confirm industrial"}
        </Button>
      ),
    },
  ];

  return (
    <Panel title="Persistent sites" caption="hot again and again in the last 60 days">
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <StateMessage
              icon={MdFactory}
              tone="neutral"
              title="No persistent sites"
              hint="A site is listed once it is hot on 5 days that span at least two weeks."
            />
          ) : (
            <DataTable
              label="Persistent sites"
              columns={columns}
              rows={items}
              getRowKey={(site) => site.id}
              minWidth={720}
              maxHeight={440}
            />
          )
        }
      </QueryContent>
      {editedSite && (
        <SiteConfirmationDialog site={editedSite} onClose={() => setEditedSite(undefined)} />
      )}
    </Panel>
  );
}
