import { IOSConfig, withPlugins, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { APP_ID } from '../../../constants/app';
import { widget } from '../../../constants/translations/widget';
import { WIDGET_NAME } from '../../../constants/widget';

/** The name that expo-widgets gives to its target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget';

/** An asset catalogue image is archived by name, where a file would be decoded for every entry. */
const withAssetCatalog: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(
      projectConfig.modResults,
      TARGET_NAME,
    );
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project: projectConfig.modResults as unknown,
      filepath: '../../services/widget/ios/Assets.xcassets',
      groupName: TARGET_NAME,
      isBuildFile: true,
      targetUuid,
    });
    return projectConfig;
  });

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
  // Project mods run in reverse order, so the target exists when `withAssetCatalog` runs.
  withPlugins(config, [withAssetCatalog, ['expo-widgets', EXPO_WIDGETS_OPTIONS]]);

export default withIosWidget;
