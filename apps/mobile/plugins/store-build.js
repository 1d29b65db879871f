const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const GRADLE_SCRIPT = "apply from: '../../plugins/store-build.gradle'";
const XCODE_PHASE = 'Check store settings';

/**
 * Makes an archive for the App Store or a bundle for Play stop at the settings that were missing at
 * prebuild. Every other build goes on without them.
 */
module.exports = function withStoreBuild(config, { missingOnIos, missingOnAndroid }) {
  return withArchiveCheck(withPlayBundleCheck(config, missingOnAndroid), missingOnIos);
};

function withPlayBundleCheck(config, missing) {
  return withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(GRADLE_SCRIPT))
      gradle.modResults.contents += `\next.missingSettings = ${JSON.stringify(missing)}\n${GRADLE_SCRIPT}\n`;
    return gradle;
  });
}

function withArchiveCheck(config, missing) {
  if (missing.length === 0) return config;

  const message = `error: A store build needs ${missing.join(', ')}. See docs/releasing.md.`;
  // Xcode calls archiving "install".
  const shellScript = `if [ "$ACTION" = install ]; then echo '${message}'; exit 1; fi`;

  return withXcodeProject(config, (xcode) => {
    const project = xcode.modResults;
    if (!project.pbxItemByComment(XCODE_PHASE, 'PBXShellScriptBuildPhase')) {
      project.addBuildPhase(
        [],
        'PBXShellScriptBuildPhase',
        XCODE_PHASE,
        project.getFirstTarget().uuid,
        { shellPath: '/bin/sh', shellScript },
      );
    }
    return xcode;
  });
}
