import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { CameraProps } from "../types";

export function ExpoCamera({ ref, isFlashOn, onReady, onError }: CameraProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error("takePhoto was called on an unmounted camera");
      const { uri } = await cameraRef.current.takePictureAsync({ quality: 0.9 });
      return uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      flash={isFlashOn ? "on" : "off"}
      // The app is locked to portrait; without this, iOS saves landscape photos sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
