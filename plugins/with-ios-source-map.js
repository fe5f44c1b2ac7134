const { withXcodeProject } = require('expo/config-plugins');

// Hermes keeps its debug tables in the bytecode unless it can write them to a source map. Gradle
// asks for one by default, and Xcode only when this setting names the file.
module.exports = (config) =>
  withXcodeProject(config, (project) => {
    project.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      'Release',
    );
    return project;
  });
