import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { APP_ID } from '../../../constants/app';
import { widget } from '../../../constants/translations/widget';
import { WIDGET_NAME } from '../../../constants/widget';

/** The name that expo-widgets gives to its target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget';

/** Relative to the target's directory. */
const SOURCE_DIRECTORY = '../../services/widget/ios';

const LIBRARY_PROVIDER = 'WidgetsTimelineProvider';
const WINDOWED_PROVIDER = 'WindowedTimelineProvider';

const withTargetFiles: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(
      projectConfig.modResults,
      TARGET_NAME,
    );
    const target = {
      project: projectConfig.modResults as unknown,
      groupName: TARGET_NAME,
      targetUuid,
    };
    IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
      ...target,
      filepath: `${SOURCE_DIRECTORY}/${WINDOWED_PROVIDER}.swift`,
    });
    const resourcePaths = [
      // A catalogue image is archived by name, where a file would be decoded for every entry.
      `${SOURCE_DIRECTORY}/Assets.xcassets`,
      // The extension reads user defaults, so its own bundle needs a privacy manifest.
      `../${projectConfig.modRequest.projectName}/PrivacyInfo.xcprivacy`,
    ];
    for (const filepath of resourcePaths) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({ ...target, filepath, isBuildFile: true });
    }
    return projectConfig;
  });

const withWindowedProvider: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const sourcePath = join(platformProjectRoot, TARGET_NAME, `${WIDGET_NAME}.swift`);
      const source = readFileSync(sourcePath, 'utf8');
      writeFileSync(sourcePath, source.replace(LIBRARY_PROVIDER, WINDOWED_PROVIDER));
      return modConfig;
    },
  ]);

const EXPO_WIDGETS_OPTIONS = {
  bundleIdentifier: `${APP_ID}.widget`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: widget.en.name,
      description: widget.en.description,
      ios: {
        supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
        contentMarginsDisabled: true,
        initialLayout: './services/widget/systemWidget.ios.ts',
      },
    },
  ],
};

const withIosWidget: ConfigPlugin = (config) =>
  // Mods run in reverse order, so expo-widgets generates the target first.
  withPlugins(config, [
    withTargetFiles,
    withWindowedProvider,
    ['expo-widgets', EXPO_WIDGETS_OPTIONS],
  ]);

export default withIosWidget;
