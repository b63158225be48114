import { createBrowserRouter } from "react-router";

import { SessionGate } from "./auth/SessionGate";
import { PageLoader } from "./common/PageLoader";
import { AdminGate } from "./shell/AdminGate";
import { CrashPage } from "./shell/CrashPage";
import { NotFoundPage } from "./shell/NotFoundPage";
import { Shell } from "./shell/Shell";

const adminRoutes = [
  { path: "users", lazy: { Component: async () => (await import("./users/UsersPage")).UsersPage } },
  {
    path: "divisions",
    lazy: { Component: async () => (await import("./divisions/DivisionsPage")).DivisionsPage },
  },
  { path: "audit", lazy: { Component: async () => (await import("./audit/AuditPage")).AuditPage } },
];

const shellRoutes = [
  {
    index: true,
    lazy: { Component: async () => (await import("./overview/OverviewPage")).OverviewPage },
  },
  {
    path: "reports",
    lazy: { Component: async () => (await import("./reports/ReportsPage")).ReportsPage },
  },
  {
    path: "reports/:id",
    lazy: { Component: async () => (await import("./reports/ReportPage")).ReportPage },
  },
  { path: "fires", lazy: { Component: async () => (await import("./fires/FiresPage")).FiresPage } },
  {
    path: "wildlife",
    lazy: { Component: async () => (await import("./wildlife/WildlifePage")).WildlifePage },
  },
  { Component: AdminGate, children: adminRoutes },
  { path: "*", Component: NotFoundPage },
];

const evidenceRoute = {
  path: "reports/:id/evidence",
  lazy: { Component: async () => (await import("./evidence/EvidencePage")).EvidencePage },
};

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: CrashPage,
      HydrateFallback: PageLoader,
      children: [{ Component: Shell, children: shellRoutes }, evidenceRoute],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
