import { createStore } from "zustand/vanilla";

export interface Toast {
  text: string;
  kind: "success" | "pending" | "info" | "error";
}

export function createToastStore() {
  return createStore<{ toast: Toast | null }>(() => ({ toast: null }));
}
