import { Button, Menu } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import dayjs from "dayjs";
import { IoDownloadOutline } from "react-icons/io5";

import { exportFormatValues, type ExportFormat } from "@/api/types";

import { api, callApi } from "../api/client";
import { RowText } from "../common/RowText";
import { saveFile } from "../common/saveFile";
import { showErrorToast } from "../common/toasts";
import type { ReportFilters } from "./useReportFilters";

const FORMATS: Record<ExportFormat, { title: string; caption: string }> = {
  csv: { title: "CSV", caption: "For Excel" },
  geojson: { title: "GeoJSON", caption: "For QGIS and ArcGIS" },
  kml: { title: "KML", caption: "For Google Earth" },
};

export function ExportMenu({ apiFilter }: Pick<ReportFilters, "apiFilter">) {
  const { mutate: exportReports, isPending } = useMutation({
    mutationFn: (format: ExportFormat) =>
      callApi(
        api.GET("/exports/reports", {
          params: { query: { ...apiFilter, format } },
          parseAs: "blob",
        }),
      ),
    onSuccess: (file, format) =>
      saveFile(file, `machan-reports-${dayjs().format("YYYY-MM-DD")}.${format}`),
    onError: showErrorToast,
    gcTime: 0,
  });

  return (
    <Menu>
      <Menu.Target>
        <Button leftSection={<IoDownloadOutline size={20} />} loading={isPending}>
          Export
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>All reports that match the filters</Menu.Label>
        {exportFormatValues.map((format) => (
          <Menu.Item key={format} onClick={() => exportReports(format)}>
            <RowText {...FORMATS[format]} />
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
