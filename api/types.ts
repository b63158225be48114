export * from "./types.generated";
