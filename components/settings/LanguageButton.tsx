import { useState } from "react";

import { ChoiceSheet } from "@/components/common/ChoiceSheet";
import { IconButton } from "@/components/common/IconButton";

import { useLanguageChoice } from "./useLanguageChoice";

export function LanguageButton() {
  const languageChoice = useLanguageChoice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="language" label={languageChoice.title} onPress={() => setIsOpen(true)} />
      {isOpen && <ChoiceSheet {...languageChoice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
