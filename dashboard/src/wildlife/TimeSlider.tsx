import { ActionIcon, Button, Group, Slider, Stack } from "@mantine/core";
import { useEffect, useState } from "react";
import { IoChevronForward, IoPause, IoPlay } from "react-icons/io5";
import { Link } from "react-router";

import type { Sighting } from "@/api/types";
import { formatDateTime } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

import { RowText } from "../common/RowText";
import { t } from "../i18n";

const MAX_STEP_DELAY_MS = 700;
const MAX_PLAYBACK_MS = 30_000;

interface TimeSliderProps {
  sighting: Sighting;
  index: number;
  sightingCount: number;
  onChange: (index: number) => void;
}

export function TimeSlider({ sighting, index, sightingCount, onChange }: TimeSliderProps) {
  const [isPlaying, setIsPlaying] = useState(false);
  const lastIndex = sightingCount - 1;
  const time = formatDateTime(sighting.capturedAt, t);

  useEffect(() => {
    if (!isPlaying) return;
    const delayMs = Math.min(MAX_STEP_DELAY_MS, MAX_PLAYBACK_MS / lastIndex);
    const timer = setTimeout(
      () => (index < lastIndex ? onChange(index + 1) : setIsPlaying(false)),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, index, lastIndex, onChange]);

  function togglePlayback() {
    if (!isPlaying && index === lastIndex) onChange(0);
    setIsPlaying(!isPlaying);
  }

  return (
    <Stack gap="xs" px={20} pb="md">
      <Group wrap="nowrap">
        <ActionIcon
          size={44}
          radius="50%"
          color="wildlife"
          aria-label={isPlaying ? "Pause" : "Play"}
          onClick={togglePlayback}
        >
          {isPlaying ? <IoPause size={20} /> : <IoPlay size={20} />}
        </ActionIcon>
        <RowText
          title={time}
          caption={joinParts(
            `${index + 1} of ${sightingCount}`,
            sighting.species,
            t("units.animals", { count: sighting.count }),
            sighting.divisionName,
          )}
        />
        <Button
          component={Link}
          to={`/reports/${sighting.id}`}
          variant="subtle"
          color="wildlife"
          size="sm"
          px="xs"
          rightSection={<IoChevronForward size={16} />}
        >
          Open report
        </Button>
      </Group>
      {lastIndex > 0 && (
        <Slider
          color="wildlife"
          thumbLabel="Time"
          thumbValueText={time}
          thumbSize={22}
          label={null}
          max={lastIndex}
          value={index}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}
