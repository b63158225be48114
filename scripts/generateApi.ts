/** Writes the TypeScript types and the schema limits of server/openapi.yaml into api/. */
import { readFile, writeFile } from "node:fs/promises";

import openapiTS, { astToString } from "openapi-typescript";
import { parse } from "yaml";

const HEADER = "// Generated from server/openapi.yaml by `npm run generate`. Do not edit.\n";

const LIMIT_KEYWORD = /"(maximum|maxLength|maxItems|pattern)":/;

function omitDescription(key: string, value: unknown): unknown {
  return key === "description" && typeof value === "string" ? undefined : value;
}

async function generateApi(): Promise<void> {
  const source = await readFile("server/openapi.yaml", "utf8");
  const ast = await openapiTS(source, {
    enumValues: true,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
    defaultNonNullable: false,
  });
  await writeFile("api/types.generated.ts", HEADER + astToString(ast));

  // The app bundles this file whole, so it holds only the schemas that state a limit.
  const entries = Object.entries(parse(source).components.schemas);
  const schemas = Object.fromEntries(
    entries.filter(([, schema]) => LIMIT_KEYWORD.test(JSON.stringify(schema))),
  );
  await writeFile("api/schemas.generated.json", `${JSON.stringify(schemas, omitDescription, 2)}\n`);
}

void generateApi();
