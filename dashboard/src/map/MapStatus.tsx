import { Button, Group, Loader, Text } from "@mantine/core";

import type { QueryStatus } from "../common/LoadFailure";
import { t } from "../i18n";
import { MapOverlay } from "./MapOverlay";

interface MapStatusProps {
  query: QueryStatus;
  /** What the query loads, in the plural: "hotspots". */
  subject: string;
  /** Shown once the data has loaded, such as "No hotspots in this period". */
  message?: string | false;
}

export function MapStatus({ query, subject, message }: MapStatusProps) {
  const isLoading = query.data === undefined && !query.error;
  if (!isLoading && !query.error && !message) return null;
  return (
    <MapOverlay role="status" top={12} left={12} mr={12} px="md" py={8}>
      <Group gap="xs" wrap="nowrap">
        {isLoading && <Loader role="progressbar" aria-label={subject} size={16} />}
        {query.error ? (
          <>
            <Text size="sm" fw={600} c="danger">
              Could not load the {subject}
            </Text>
            <Button
              variant="light"
              size="compact-sm"
              loading={query.isFetching}
              onClick={() => query.refetch()}
            >
              {t("common.retry")}
            </Button>
          </>
        ) : (
          <Text size="sm" fw={600}>
            {isLoading ? `Loading ${subject}` : message}
          </Text>
        )}
      </Group>
    </MapOverlay>
  );
}
