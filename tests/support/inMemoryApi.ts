import { randomUUID } from "node:crypto";

export function replyWithError(status, code) {
  return () => Response.json({ code, message: code }, { status });
}

/** Each fault replaces one exchange. `handleRequest` lets the request reach the server. */
export const FAULTS = {
  lostRequest: () => Promise.reject(new TypeError("request lost")),
  lostResponse: (handleRequest) => handleRequest().then(FAULTS.lostRequest),
  noReply: () => new Promise(() => {}),
  serverError: replyWithError(500, "internal_error"),
  refusal: replyWithError(400, "validation_failed"),
  portalPage: () => new Response("<html>Sign in to Wi-Fi</html>"),
  portalJson: () => Response.json({ login: "required" }),
  portalForbidden: () => new Response("<html>Forbidden</html>", { status: 403 }),
};

/** The sync routes of the API, with faults that a real server cannot be made to produce on cue. */
export function createInMemoryApi() {
  const api = {
    /** By id: `{authorId, record, files, comments}`. */
    reports: new Map(),
    userIdsByToken: new Map(),
    deactivatedUserIds: new Set(),
    /** Consumed in order by the requests that deliver an outbox item. */
    faults: [],
    /** "METHOD /path" of those requests. */
    deliveries: [],
    /** Handlers of further routes, by "METHOD /path". */
    routes: {},
    fetch: (request, { signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener("abort", () => reject(new Error("request aborted")));
        receiveRequest(request).then(resolve, reject);
      }),
  };

  const buildUser = (id) => ({
    id,
    name: id,
    email: id,
    role: "field",
    mustChangePassword: false,
    satelliteAlertsMuted: false,
  });

  async function handleReportRequest(request, userId, [id, child, childId]) {
    const report = api.reports.get(id);
    if (request.method === "PUT" && !child) {
      const record = await request.json();
      // The real server ignores the fields that it sets itself.
      delete record.id;
      if (!report)
        api.reports.set(id, { authorId: userId, record, files: new Map(), comments: new Map() });
      const isConflict = JSON.stringify(api.reports.get(id).record) !== JSON.stringify(record);
      return isConflict ? replyWithError(409, "report_conflict")() : Response.json({ id });
    }
    if (!report) return replyWithError(404, "not_found")();
    if (!child) return Response.json({ ...report.record, id });
    if (child === "comments") {
      const comment = await request.json();
      report.comments.set(comment.id, comment.text);
      return Response.json(comment);
    }
    if (!report.record.attachmentIds.includes(childId)) return FAULTS.refusal();
    report.files.set(
      childId,
      new Uint8Array(await (await request.formData()).get("file").arrayBuffer()),
    );
    return Response.json({ id: childId });
  }

  async function handleRequest(request, pathname) {
    if (pathname === "/auth/login") {
      const { email } = await request.json();
      const token = randomUUID();
      api.userIdsByToken.set(token, email);
      return Response.json({ token, user: buildUser(email) });
    }
    const token = request.headers.get("Authorization")?.replace("Bearer ", "");
    const userId = api.userIdsByToken.get(token);
    if (!userId) return replyWithError(401, "unauthorized")();
    if (api.deactivatedUserIds.has(userId)) return replyWithError(403, "account_deactivated")();

    if (pathname === "/me") return Response.json({ user: buildUser(userId) });
    if (pathname === "/auth/logout") {
      api.userIdsByToken.delete(token);
      return new Response(null, { status: 204 });
    }
    if (pathname.startsWith("/reports/"))
      return handleReportRequest(request, userId, pathname.split("/").slice(2));
    if (pathname === "/report-receipts") {
      const ids = (await request.json()).ids.filter((id) => api.reports.has(id));
      return Response.json({
        items: ids.map((id) => ({
          id,
          receivedAttachmentIds: [...api.reports.get(id).files.keys()],
        })),
      });
    }
    const defaultHandler =
      pathname === "/alerts" ? FAULTS.noReply : replyWithError(404, "not_found");
    return (api.routes[`${request.method} ${pathname}`] ?? defaultHandler)(request);
  }

  async function receiveRequest(request) {
    const { pathname } = new URL(request.url);
    const isDelivery = pathname.startsWith("/reports/");
    if (isDelivery) api.deliveries.push(`${request.method} ${pathname}`);
    const fault = isDelivery && api.faults.shift();
    return fault ? fault(() => handleRequest(request, pathname)) : handleRequest(request, pathname);
  }

  return api;
}
