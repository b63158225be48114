import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/dashboard/",
  plugins: [react()],
  build: { chunkSizeWarningLimit: 1000 },
  resolve: { tsconfigPaths: true },
});
