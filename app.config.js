const path = require("node:path");

const withAsyncStorageSize = require("./plugins/withAsyncStorageSize");

const BRAND_COLOR = "#17663A";
const APPLICATION_ID = process.env.MACHAN_APPLICATION_ID ?? "org.machan.app";

/** Paths are relative to `projectRoot`, because the dev project extends this configuration. */
module.exports = function createAppConfig({ projectRoot }) {
  const getImagePath = (name) =>
    path.relative(projectRoot, path.join(__dirname, "assets/brand", name));

  return {
    name: "Machan",
    slug: "machan",
    scheme: "machan",
    version: require("./package.json").version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: getImagePath("icon.png"),
    ios: { bundleIdentifier: APPLICATION_ID },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // Reports hold wildlife positions, which must not reach a personal cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath("icon-foreground.png"),
        monochromeImage: getImagePath("icon-foreground.png"),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    plugins: [
      "expo-router",
      "expo-background-task",
      ["expo-localization", { supportedLocales: ["en", "hi", "or"] }],
      [
        "expo-splash-screen",
        {
          image: getImagePath("icon-foreground.png"),
          imageWidth: 240,
          backgroundColor: BRAND_COLOR,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: "Machan records where each report and photo was made.",
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        "expo-camera",
        {
          cameraPermission: "Machan takes photos for your reports.",
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: "Machan attaches the photos that you choose to your reports.",
          microphonePermission: false,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-notifications", { icon: getImagePath("notification-icon.png"), color: BRAND_COLOR }],
      [withAsyncStorageSize, { sizeMegabytes: 200 }],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
  };
};
