import { useGlobalSearchParams } from "expo-router";
import { useImperativeHandle, useState } from "react";

import type { ReportType } from "@/api/types";
import type { CameraProps } from "@/device/types";

import { buildSceneSvg } from "../backend/photoScenes";

/** Shows a drawn scene that suits the report type, and another after each photo. */
export function SceneCamera({ ref, onReady }: CameraProps) {
  const { type = "fire" } = useGlobalSearchParams<{ type?: ReportType }>();
  const [sceneIndex, setSceneIndex] = useState(0);
  const uri = `data:image/svg+xml,${encodeURIComponent(buildSceneSvg(type, sceneIndex))}`;

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      setSceneIndex(sceneIndex + 1);
      return uri;
    },
  }));

  return <img src={uri} alt="" onLoad={onReady} style={{ height: "100%", objectFit: "cover" }} />;
}
