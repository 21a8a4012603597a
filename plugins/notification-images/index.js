const fs = require('node:fs/promises');
const path = require('node:path');

const {
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const TARGET_NAME = 'NotificationService';
const SOURCE_FILE_NAME = `${TARGET_NAME}.swift`;
const FILE_NAMES = [SOURCE_FILE_NAME, `${TARGET_NAME}-Info.plist`];

function withSourceFiles(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME);
      for (const fileName of FILE_NAMES) {
        await fs.cp(path.join(__dirname, fileName), path.join(outputDirectory, fileName));
      }
      return modConfig;
    },
  ]);
}

function addTarget(project) {
  // addTarget omits the app's dependency on the extension unless these sections exist.
  const sections = project.hash.project.objects;
  sections.PBXTargetDependency ??= {};
  sections.PBXContainerItemProxy ??= {};

  const group = project.addPbxGroup(FILE_NAMES, TARGET_NAME, TARGET_NAME);
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
  const target = project.addTarget(TARGET_NAME, 'app_extension');
  project.addBuildPhase([SOURCE_FILE_NAME], 'PBXSourcesBuildPhase', 'Sources', target.uuid);
  return target.pbxNativeTarget;
}

function getBuildSettings(config) {
  return {
    PRODUCT_BUNDLE_IDENTIFIER: `"${config.ios.bundleIdentifier}.${TARGET_NAME}"`,
    // The App Store rejects an extension whose versions differ from the app's.
    MARKETING_VERSION: IOSConfig.Version.getVersion(config),
    CURRENT_PROJECT_VERSION: IOSConfig.Version.getBuildNumber(config),
    GENERATE_INFOPLIST_FILE: 'YES',
    INFOPLIST_KEY_CFBundleDisplayName: `"${config.name}"`,
    SWIFT_VERSION: '5.0',
    TARGETED_DEVICE_FAMILY: '1',
    ...(config.ios.appleTeamId && { DEVELOPMENT_TEAM: config.ios.appleTeamId }),
  };
}

function withTarget(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [, existingTarget] =
      IOSConfig.Target.getNativeTargets(project).find(([, { name }]) =>
        name.includes(TARGET_NAME),
      ) ?? [];
    const { buildConfigurationList } = existingTarget ?? addTarget(project);
    IOSConfig.XcodeUtils.getBuildConfigurationsForListId(project, buildConfigurationList).forEach(
      ([, { buildSettings }]) => Object.assign(buildSettings, getBuildSettings(modConfig)),
    );
    return modConfig;
  });
}

/** Adds the iOS notification service extension that shows a push's image. */
module.exports = function withNotificationImages(config) {
  return withPlugins(config, [withSourceFiles, withTarget]);
};
