import { useStore } from "zustand";

import { useUserServices } from "@/context/SignedInContext";

export function useCommentText(reportId: string) {
  const { commentTextStore } = useUserServices();
  const text = useStore(commentTextStore, (texts) => texts[reportId] ?? "");
  return [text, (newText: string) => commentTextStore.setState({ [reportId]: newText })] as const;
}
