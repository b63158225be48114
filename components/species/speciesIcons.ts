import type { IconName } from "@/components/common/Icon";
import type { Species } from "@/domain/species";

const GROUP_ICONS = {
  bat: "bat",
  bird: "bird",
  bovid: "cow",
  cat: "cat",
  dog: "dog-side",
  dolphin: "dolphin",
  elephant: "elephant",
  hare: "rabbit",
  mammal: "paw",
  pig: "pig-variant",
  reptile: "paw",
  rodent: "rodent",
  snake: "snake",
  turtle: "turtle",
} as const;

export function getSpeciesIcon(species: Species | undefined): IconName {
  return { material: GROUP_ICONS[species?.group ?? "mammal"] };
}
