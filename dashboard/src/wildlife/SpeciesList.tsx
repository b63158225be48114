import { Box, Progress, UnstyledButton } from "@mantine/core";
import { IoPaw } from "react-icons/io5";

import type { SpeciesCount } from "@/api/types";
import { joinParts } from "@/utils/text";

import { formatCount } from "../common/format";
import { RowText } from "../common/RowText";
import { StateMessage } from "../common/StateMessage";

interface SpeciesListProps {
  speciesCounts: SpeciesCount[];
  selectedSpecies: string | undefined;
  onSelect: (species: string | undefined) => void;
}

export function SpeciesList({ speciesCounts, selectedSpecies, onSelect }: SpeciesListProps) {
  if (speciesCounts.length === 0) {
    return (
      <StateMessage
        icon={IoPaw}
        tone="wildlife"
        title="No wildlife reports"
        hint="Choose a longer period."
      />
    );
  }
  const maxReportCount = Math.max(...speciesCounts.map(({ reportCount }) => reportCount));
  return (
    <Box mah={350} style={{ overflowY: "auto" }}>
      {speciesCounts.map(({ species, reportCount, animalCount }) => (
        <UnstyledButton
          key={species}
          className="list-row"
          aria-pressed={species === selectedSpecies}
          onClick={() => onSelect(species === selectedSpecies ? undefined : species)}
        >
          <RowText
            title={species}
            caption={joinParts(
              formatCount(reportCount, "report"),
              `${formatCount(animalCount, "animal")} counted`,
            )}
          />
          <Progress
            aria-hidden
            w="38%"
            color="wildlife"
            value={(100 * reportCount) / maxReportCount}
          />
        </UnstyledButton>
      ))}
    </Box>
  );
}
