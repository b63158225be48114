import { useQuery } from "@tanstack/react-query";

import { api, callApi } from "../api/client";
import { StaffImportProgress } from "./StaffImportProgress";

const PROGRESS_INTERVAL_MS = 500;

/** Imports that are running, or whose passwords have not been downloaded. They outlast a reload. */
export function OpenStaffImports() {
  const { data: userImports } = useQuery({
    queryKey: ["userImports"],
    queryFn: async () => (await callApi(api.GET("/user-imports"))).items,
    refetchInterval: (query) =>
      query.state.data?.some(({ state }) => state === "running") ? PROGRESS_INTERVAL_MS : false,
  });
  return userImports?.map((userImport) => (
    <StaffImportProgress key={userImport.id} {...userImport} />
  ));
}
