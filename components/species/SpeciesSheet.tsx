import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { WILDLIFE_LIMITS } from "@/api/limits";
import { localeValues } from "@/api/types";
import { Divider } from "@/components/common/Divider";
import { ListRow } from "@/components/common/ListRow";
import { Pill } from "@/components/common/Pill";
import { Sheet } from "@/components/common/Sheet";
import { TextBox } from "@/components/common/TextBox";
import { getRecentSpeciesNames } from "@/domain/myReports";
import { isReportItem } from "@/domain/outbox";
import { searchSpecies } from "@/domain/species";
import { useOutboxItems } from "@/hooks/useOutbox";
import { joinParts } from "@/utils/text";

import { getSpeciesIcon } from "./speciesIcons";

const MAX_RECENT_COUNT = 5;

interface Props {
  onSelect(name: string): void;
  onClose(): void;
}

export function SpeciesSheet({ onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const recentNames = getRecentSpeciesNames(useOutboxItems().filter(isReportItem)).slice(
    0,
    MAX_RECENT_COUNT,
  );
  const typedName = query.trim();
  const matches = searchSpecies(typedName, recentNames, ({ id }) =>
    localeValues.map((lng) => t(`species.${id}`, { lng })),
  );

  const typedRow = (
    <ListRow
      icon="create"
      tone="neutral"
      label={t("speciesPicker.useTyped")}
      description={typedName}
      style={styles.row}
      onPress={() => onSelect(typedName)}
    />
  );

  return (
    <Sheet title={t("fields.species")} isFullHeight onClose={onClose}>
      <TextBox
        icon="search"
        label={t("speciesPicker.search")}
        placeholder={t("speciesPicker.search")}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        maxLength={WILDLIFE_LIMITS.species.maxLength}
      />
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListFooterComponent={typedName === "" ? null : typedRow}
        renderItem={({ item: species }) => (
          <ListRow
            icon={getSpeciesIcon(species)}
            tone="wildlife"
            label={t(`species.${species.id}`)}
            description={joinParts(species.localName, species.scientificName)}
            trailing={
              recentNames.includes(species.name) && (
                <Pill tone="neutral" label={t("speciesPicker.recent")} />
              )
            }
            style={styles.row}
            onPress={() => onSelect(species.name)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
