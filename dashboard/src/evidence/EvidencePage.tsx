import { Button, Group, Text } from "@mantine/core";
import { IoPrintOutline } from "react-icons/io5";

import { BackButton } from "../common/BackButton";
import { ReportLoader } from "../reports/ReportLoader";
import classes from "./Evidence.module.css";
import { EvidenceSheet } from "./EvidenceSheet";

export function EvidencePage() {
  return (
    <main className={classes.page}>
      <ReportLoader>
        {(report) => (
          <>
            <Group className={classes.toolbar} py="md" px="xs">
              <BackButton fallbackPath={`/reports/${report.id}`} />
              <Text flex={1} c="dimmed">
                An A4 page for the case file. Print it, or save it as a PDF.
              </Text>
              <Button leftSection={<IoPrintOutline size={20} />} onClick={() => window.print()}>
                Print
              </Button>
            </Group>
            <EvidenceSheet report={report} />
          </>
        )}
      </ReportLoader>
    </main>
  );
}
