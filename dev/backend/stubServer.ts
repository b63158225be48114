/** Stands in for the server's upstream services: NASA FIRMS, Open-Meteo and FCM. */
import { createHash, generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";

import { buildFirmsCsv, FIRMS_SOURCES, type FirmsSource } from "./firmsData";
import type { ServerEnvironment } from "./serverProcess";

const FCM_PROJECT_ID = "machan-dev";
const FCM_ACCESS_TOKEN = "stub-access-token";

/** An FCM HTTP v1 message, as the server sent it. */
interface FcmMessage {
  token: string;
  notification: { title: string; body: string };
  data: Record<string, string>;
}

interface StubServerOptions {
  host: string;
  port: number;
  hotspotCount: number;
}

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, {
    "Content-Type": "application/json",
    "Access-Control-Allow-Origin": "*",
  });
  response.end(JSON.stringify(body));
}

function sendCsv(request: IncomingMessage, response: ServerResponse, csv: string) {
  const etag = `"${createHash("sha1").update(csv).digest("hex")}"`;
  if (request.headers["if-none-match"] === etag) response.writeHead(304).end();
  else response.writeHead(200, { "Content-Type": "text/csv", ETag: etag }).end(csv);
}

export async function startStubServer({ host, port, hotspotCount }: StubServerOptions) {
  const pushes: (FcmMessage & { id: number })[] = [];

  async function recordPush(request: IncomingMessage, response: ServerResponse) {
    if (request.headers.authorization !== `Bearer ${FCM_ACCESS_TOKEN}`) {
      return sendJson(response, 401, { error: { code: 401, status: "UNAUTHENTICATED" } });
    }
    const { message } = (await json(request)) as { message: FcmMessage };
    const id = pushes.length + 1;
    pushes.push({ ...message, id });
    sendJson(response, 200, { name: `projects/${FCM_PROJECT_ID}/messages/${id}` });
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(request.url ?? "/", "http://localhost");
    const source = FIRMS_SOURCES.find(({ fileName }) => pathname === `/firms/${fileName}`);
    if (source) return sendCsv(request, response, buildFirmsCsv(source, hotspotCount));

    switch (`${request.method} ${pathname}`) {
      case "GET /v1/forecast":
        return sendJson(response, 200, {
          current_units: { wind_speed_10m: "m/s" },
          current: { wind_speed_10m: 4.2, wind_direction_10m: 225 },
        });
      case "POST /token":
        return sendJson(response, 200, {
          access_token: FCM_ACCESS_TOKEN,
          token_type: "Bearer",
          expires_in: 3600,
        });
      case `POST /v1/projects/${FCM_PROJECT_ID}/messages:send`:
        return recordPush(request, response);
      case "GET /pushes":
        return sendJson(response, 200, {
          items: pushes.filter((push) => push.token === searchParams.get("token")),
        });
      default:
        return sendJson(response, 404, { error: `no route for ${request.method} ${pathname}` });
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) =>
      sendJson(response, 500, { error: String(error) }),
    );
  });
  await once(server.listen(port, host), "listening");

  async function stop() {
    server.close();
    server.closeAllConnections();
    await once(server, "close");
  }

  return { stop };
}

/** Writes an FCM service account to `dataDirectory`, and returns the settings that select the stub. */
export function createStubEnvironment(stubUrl: string, dataDirectory: string): ServerEnvironment {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const credentialsPath = path.join(dataDirectory, "fcm-credentials.json");
  const credentials = {
    type: "service_account",
    project_id: FCM_PROJECT_ID,
    client_email: "push@machan-dev.example",
    private_key: privateKey.export({ type: "pkcs8", format: "pem" }),
    token_uri: `${stubUrl}/token`,
  };
  writeFileSync(credentialsPath, JSON.stringify(credentials));

  const listUrls = (sensor: FirmsSource["sensor"]) =>
    FIRMS_SOURCES.filter((source) => source.sensor === sensor)
      .map(({ fileName }) => `${stubUrl}/firms/${fileName}`)
      .join(" ");
  return {
    HOTSPOT_URLS_A: listUrls("A"),
    HOTSPOT_URLS_B: listUrls("B"),
    WIND_URL: stubUrl,
    FCM_URL: stubUrl,
    FCM_CREDENTIALS_FILE: credentialsPath,
  };
}
