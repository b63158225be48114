export interface AppConfig {
  apiUrl: string;
  departmentName: string;
}

/** Expo inlines `process.env.EXPO_PUBLIC_*` when it bundles the app. */
export function readAppConfig(): AppConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled");
  return {
    apiUrl: apiUrl.replace(/\/$/, ""),
    departmentName: process.env.EXPO_PUBLIC_DEPARTMENT_NAME ?? "Odisha Forest Department",
  };
}
