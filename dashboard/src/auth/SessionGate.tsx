import { Center } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { Outlet, ScrollRestoration } from "react-router";

import { api, callApi } from "../api/client";
import { configQuery } from "../api/queries";
import { useTokenStore } from "../api/tokenStore";
import { LoadFailure } from "../common/LoadFailure";
import { PageLoader } from "../common/PageLoader";
import { FieldStaffPage } from "./FieldStaffPage";
import { FirstPasswordPage } from "./FirstPasswordPage";
import { SessionContext } from "./sessionContext";
import { SignInPage } from "./SignInPage";

/** Renders the requested page once a supervisor or administrator is signed in. */
export function SessionGate() {
  const token = useTokenStore((state) => state.token);
  const config = useQuery(configQuery);
  const session = useQuery({
    queryKey: ["session", token],
    queryFn: () => callApi(api.GET("/me")),
    enabled: token !== null,
  });

  if (token === null) return <SignInPage />;
  if (!session.data || !config.data) {
    const failedQueries = [session, config].filter((query) => query.isError);
    if (!failedQueries[0]) return <PageLoader />;
    const refetch = () => failedQueries.forEach((query) => query.refetch());
    return (
      <Center h="100dvh">
        <LoadFailure query={{ ...failedQueries[0], refetch }} />
      </Center>
    );
  }

  const { user } = session.data;
  if (user.role === "field") return <FieldStaffPage />;
  if (user.mustChangePassword) return <FirstPasswordPage />;
  return (
    <SessionContext value={{ user, config: config.data }}>
      <Outlet />
      <ScrollRestoration />
    </SessionContext>
  );
}
