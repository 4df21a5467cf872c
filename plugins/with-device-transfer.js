const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

/** The database and the images, relative to the files directory. Settings do not move. */
const LEAF_DIRECTORIES = ['SQLite', 'images', 'thumbnails'];
const DOMAINS = ['root', 'file', 'database', 'sharedpref'];

// A section without rules would include everything.
const EXCLUDE_ALL = [...DOMAINS, ...DOMAINS.map((domain) => `device_${domain}`), 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n');

function formatIncludes(attributes = '') {
  return LEAF_DIRECTORIES.map(
    (directory) => `<include domain="file" path="${directory}" ${attributes}/>`,
  ).join('\n');
}

const RESOURCE_FILES = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
<cloud-backup>\n${EXCLUDE_ALL}\n</cloud-backup>
<device-transfer>\n${formatIncludes()}\n</device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
${formatIncludes('requireFlags="deviceToDeviceTransfer" ')}
</full-backup-content>`,
  // Earlier versions cannot tell a transfer from a cloud backup.
  'xml/backup_rules.xml': `<full-backup-content>\n${EXCLUDE_ALL}\n</full-backup-content>`,
};

async function writeResourceFiles(mod) {
  for (const [name, content] of Object.entries(RESOURCE_FILES)) {
    const filePath = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${content}\n`);
  }
  return mod;
}

/** Lets leaves move by device-to-device transfer, and keeps everything out of cloud backups. */
module.exports = function withDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeResourceFiles]), (mod) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    attributes['android:fullBackupContent'] = '@xml/backup_rules';
    return mod;
  });
};
