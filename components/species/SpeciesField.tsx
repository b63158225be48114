import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { FieldFrame } from "@/components/form/FieldFrame";
import { useReportField } from "@/components/form/useReportField";
import { useColors } from "@/context/ThemeContext";
import { findSpecies, getSpeciesLabel } from "@/domain/species";
import { RADIUS } from "@/theme";
import { joinParts } from "@/utils/text";

import { getSpeciesIcon } from "./speciesIcons";
import { SpeciesSheet } from "./SpeciesSheet";

export function SpeciesField() {
  const { t } = useTranslation();
  const colors = useColors();
  const { containerRef, value, onChange, errorText } = useReportField("species");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const species = findSpecies(value);
  const borderColor = errorText ? colors.danger : colors.controlBorder;

  function selectSpecies(name: string): void {
    onChange(name);
    setIsSheetOpen(false);
  }

  return (
    <FieldFrame ref={containerRef} label={t("fields.species")} errorText={errorText}>
      <ListRow
        isLarge
        icon={getSpeciesIcon(species)}
        tone="wildlife"
        label={value ? getSpeciesLabel(value, t) : t("speciesPicker.choose")}
        description={species && joinParts(species.localName, species.scientificName)}
        trailing={
          value ? (
            <AppText variant="captionBold" color="wildlife">
              {t("speciesPicker.change")}
            </AppText>
          ) : (
            <Icon name="chevron-down" color="wildlife" />
          )
        }
        style={{
          borderWidth: 1,
          borderColor,
          borderRadius: RADIUS.md,
          backgroundColor: colors.surface,
        }}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SpeciesSheet onSelect={selectSpecies} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldFrame>
  );
}
