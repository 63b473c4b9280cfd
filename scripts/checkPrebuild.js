// Generates the iOS and Android projects in a temporary directory and checks their configuration.
// Nothing is compiled, so this needs neither Xcode nor the Android SDK.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {
  assertModulesLinked,
  assertPhoneApp,
  assertWatch,
  assertWidgetImageAccess,
  assertWidgets,
} from './prebuild/assertions.js';
import { generateProject } from './prebuild/generateProject.js';

const MODULES_BY_PART = {
  watch: { ios: ['react-native-watch-connectivity'] },
  widgets: { ios: ['expo-widgets'], android: ['react-native-android-widget'] },
  billing: { ios: ['store-billing'], android: ['store-billing'] },
  'backup exclusion': { ios: ['backup-exclusion'] },
  'widget image access': { android: ['widget-image-access'] },
};

const VARIANTS = [
  { title: 'release build', workspace: '.' },
  { title: 'development build', workspace: 'dev' },
  ...Object.keys(MODULES_BY_PART).map(omittedPart => ({
    title: `release build without ${omittedPart}`,
    workspace: '.',
    omittedPart,
  })),
];

async function checkVariant({ workspace, omittedPart }) {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'dwindle-prebuild-'));
  try {
    const exclusions = MODULES_BY_PART[omittedPart] ?? {};
    const project = await generateProject(outputDirectory, { workspace, exclusions });
    assertPhoneApp(project);
    assertWatch(project, omittedPart !== 'watch');
    assertWidgets(project, omittedPart !== 'widgets');
    assertWidgetImageAccess(project, !['widgets', 'widget image access'].includes(omittedPart));
    for (const [part, modulesByPlatform] of Object.entries(MODULES_BY_PART)) {
      assertModulesLinked(project, modulesByPlatform, part !== omittedPart);
    }
  } finally {
    await fs.rm(outputDirectory, { recursive: true });
  }
}

for (const variant of VARIANTS) {
  console.log(`Checking the ${variant.title}`);
  await checkVariant(variant);
}
console.log(`All ${VARIANTS.length} prebuild variants passed.`);
