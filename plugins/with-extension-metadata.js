const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const SHARE_TARGET = 'expo-sharing-extension';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

function getOrCreateResourcesPhase(project, targetName) {
  const [targetId, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const phasesById = project.hash.project.objects.PBXResourcesBuildPhase;
  return (
    target.buildPhases.map(({ value }) => phasesById[value]).find(Boolean) ??
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId).buildPhase
  );
}

/** Reuses the app's manifest, into which `pod install` merges the reasons of every linked pod. */
function addPrivacyManifest(project, targetName) {
  const { files } = getOrCreateResourcesPhase(project, targetName);
  const comment = `${MANIFEST_NAME} in Resources`;
  if (files.some((file) => file.comment === comment)) return;
  const [fileRef] = Object.entries(project.pbxFileReferenceSection()).find(([, reference]) =>
    reference.path?.includes(MANIFEST_NAME),
  );
  const uuid = project.generateUuid();
  project.addToPbxBuildFileSection({ uuid, fileRef, basename: MANIFEST_NAME, group: 'Resources' });
  files.push({ value: uuid, comment });
}

function setDisplayName(plistPath, displayName) {
  const pattern = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
  writeFileSync(plistPath, readFileSync(plistPath, 'utf8').replace(pattern, displayName));
}

/**
 * The generated extensions use UserDefaults without a privacy manifest (ITMS-91053), and the share
 * extension's display name is its target name. Mods run in reverse order, so list this plugin
 * before expo-sharing and expo-widgets.
 */
module.exports = function withExtensionMetadata(config) {
  return withXcodeProject(config, (mod) => {
    addPrivacyManifest(mod.modResults, SHARE_TARGET);
    addPrivacyManifest(mod.modResults, WIDGET_TARGET);
    const plistPath = path.join(mod.modRequest.platformProjectRoot, SHARE_TARGET, 'Info.plist');
    setDisplayName(plistPath, mod.name);
    return mod;
  });
};
