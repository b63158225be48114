const createAppConfig = require("../app.config");

module.exports = (context) => ({
  ...createAppConfig(context),
  platforms: ["android", "ios", "web"],
  web: { output: "single", favicon: "../assets/brand/icon.png" },
  // Route types belong to the root project.
  experiments: { reactCompiler: true },
});
