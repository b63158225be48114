const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises the cap of AsyncStorage's Android database, whose default of 6 MB makes writes fail. */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMegabytes),
    );
    return gradleConfig;
  });
};
