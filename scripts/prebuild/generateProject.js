import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { XcodeProject } from '@bacons/xcode';
import plistModule from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '..', '..');
const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps', 'mobile');
const GENERATED_PATH_PATTERN = /^(dev[\\/])?(ios|android|dist|\.expo)$/;

export const APP_ID = 'org.example.prebuild';

async function runTool(name, args, projectRoot) {
  const { stdout } = await promisify(execFile)(
    path.join(REPOSITORY_ROOT, 'node_modules', '.bin', name),
    args,
    {
      cwd: projectRoot,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        DWINDLE_APP_ID: APP_ID,
      },
    }
  );
  return stdout;
}

async function copyApp(outputDirectory) {
  const appDirectory = path.join(outputDirectory, 'mobile');
  await fs.cp(APP_DIRECTORY, appDirectory, {
    recursive: true,
    filter: source => !GENERATED_PATH_PATTERN.test(path.relative(APP_DIRECTORY, source)),
  });
  await fs.symlink(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules')
  );
  return appDirectory;
}

async function excludeModules(projectRoot, exclusions) {
  const packagePath = path.join(projectRoot, 'package.json');
  const packageJson = JSON.parse(await fs.readFile(packagePath, 'utf8'));
  for (const [platform, moduleNames] of Object.entries(exclusions)) {
    packageJson.expo.autolinking[platform].exclude.push(...moduleNames);
  }
  await fs.writeFile(packagePath, JSON.stringify(packageJson));
}

/** Runs the two queries with which CocoaPods and Gradle find the native modules to compile. */
async function listLinkedModules(projectRoot, platform) {
  async function queryAutolinking(command, platformName) {
    const args = [command, '--json', '--platform', platformName];
    return JSON.parse(await runTool('expo-modules-autolinking', args, projectRoot));
  }

  const { modules } = await queryAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = await queryAutolinking('react-native-config', platform);
  return [...modules.map(module => module.packageName), ...Object.keys(dependencies)];
}

async function readIosProject(projectRoot) {
  const iosDirectory = path.join(projectRoot, 'ios');

  async function readPlist(relativePath) {
    if (!relativePath) return {};
    return plistModule.default.parse(
      await fs.readFile(path.join(iosDirectory, relativePath), 'utf8')
    );
  }

  async function readTarget(target) {
    const { buildSettings } = target.getDefaultConfiguration().props;
    const embeddedProducts = target.props.buildPhases
      .filter(phase => phase.props.isa === 'PBXCopyFilesBuildPhase')
      .flatMap(phase => phase.props.files.map(file => file.props.fileRef.props.path));
    return {
      name: target.props.name,
      bundleId: buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
      infoPlist: await readPlist(buildSettings.INFOPLIST_FILE),
      entitlements: await readPlist(buildSettings.CODE_SIGN_ENTITLEMENTS),
      embeddedProducts,
    };
  }

  const project = XcodeProject.open(path.join(iosDirectory, 'Dwindle.xcodeproj/project.pbxproj'));
  const targets = await Promise.all(project.rootObject.props.targets.map(readTarget));
  return {
    targets: Object.fromEntries(targets.map(target => [target.name, target])),
    linkedModules: await listLinkedModules(projectRoot, 'ios'),
  };
}

async function readAndroidProject(projectRoot) {
  const mainDirectory = path.join(projectRoot, 'android/app/src/main');
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml')
  );
  return {
    manifest,
    files: await fs.readdir(mainDirectory, { recursive: true }),
    gradleProperties: await fs.readFile(
      path.join(projectRoot, 'android/gradle.properties'),
      'utf8'
    ),
    linkedModules: await listLinkedModules(projectRoot, 'android'),
  };
}

/**
 * Copies the app into `outputDirectory`, runs a clean prebuild of `workspace` there, and returns the
 * parsed `{ ios, android }` projects. `exclusions` maps a platform to the modules to leave out.
 */
export async function generateProject(outputDirectory, { workspace, exclusions }) {
  const projectRoot = path.join(await copyApp(outputDirectory), workspace);
  await excludeModules(projectRoot, exclusions);
  await runTool('expo', ['prebuild', '--clean', '--no-install'], projectRoot);
  return { ios: await readIosProject(projectRoot), android: await readAndroidProject(projectRoot) };
}
