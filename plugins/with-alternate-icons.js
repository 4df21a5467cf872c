const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const ICON_SET_CONTENTS = {
  images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  info: { author: 'expo', version: 1 },
};

function writeIconSet(projectRoot, name, imagePath) {
  const sourceRoot = IOSConfig.Paths.getSourceRoot(projectRoot);
  const directory = path.join(sourceRoot, 'Images.xcassets', `${name}.appiconset`);
  fs.mkdirSync(directory, { recursive: true });
  fs.copyFileSync(path.join(projectRoot, imagePath), path.join(directory, 'icon.png'));
  fs.writeFileSync(path.join(directory, 'Contents.json'), JSON.stringify(ICON_SET_CONTENTS));
}

/**
 * Adds an iOS icon set for each entry of `imagePaths`, which maps an icon name to an opaque PNG of
 * 1024 x 1024 pixels. The plugin of expo-alternate-app-icons is not used, because it also adds
 * Android activity aliases and sets the icon names on the extension targets.
 */
module.exports = function withAlternateIcons(config, imagePaths) {
  const configWithIconSets = withDangerousMod(config, [
    'ios',
    (mod) => {
      for (const [name, imagePath] of Object.entries(imagePaths)) {
        writeIconSet(mod.modRequest.projectRoot, name, imagePath);
      }
      return mod;
    },
  ]);
  return withXcodeProject(configWithIconSets, (mod) => {
    mod.modResults.updateBuildProperty(
      'ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES',
      `"${Object.keys(imagePaths).join(' ')}"`,
      null,
      mod.modRequest.projectName,
    );
    return mod;
  });
};
