import { Redirect, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { reportTypeValues } from "@/api/types";
import { ReportFlow } from "@/components/compose/ReportFlow";

const paramsSchema = z.object({ draftId: z.guid(), type: z.enum(reportTypeValues) });

export default function ComposeScreen() {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  return params ? <ReportFlow key={params.draftId} {...params} /> : <Redirect href="/" />;
}
