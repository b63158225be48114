import { useColors } from "@/context/ThemeContext";

export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().pageBackground } };
}
