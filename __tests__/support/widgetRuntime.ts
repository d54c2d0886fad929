/** Builds the two bundles that Xcode puts in the widget extension, and evaluates them. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';

import { WIDGET_NAME } from '../../constants/widget';
import { PROJECT_ROOT, runPackageScript } from './runScript';

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, '.cache/widget');

const REGISTRY_ENTRY = `
  import { __expoWidgetsGetLayoutRegistry } from 'expo-widgets';
  import '../../services/widget/systemWidget.ios.ts';
  globalThis.registry = __expoWidgetsGetLayoutRegistry();`;

export interface ViewNode {
  type: string;
  props: {
    children?: ViewNode | (ViewNode | false)[] | false;
    modifiers?: { $type: string; label?: string }[];
    text?: string;
    timerInterval?: { lower: number; upper: number };
  };
}

export interface WidgetRuntime {
  initialProps: object;
  /** Returns every view in depth-first order. */
  renderNodes(props: object, environment: object): ViewNode[];
}

/** Does what expo-widgets' build-layout-registry script does, without writing to node_modules. */
function loadEmbeddedWidget() {
  const entryPath = join(OUTPUT_DIRECTORY, 'registryEntry.js');
  const bundlePath = join(OUTPUT_DIRECTORY, 'registry.js');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(entryPath, REGISTRY_ENTRY);
  const options = ['--platform', 'ios', '--dev', 'false', '--skip-server'];
  const metroConfigPath = join(
    PROJECT_ROOT,
    'node_modules/expo-widgets/layout-registry.metro.config.js',
  );
  runPackageScript(
    'expo/bin/cli',
    ['export:embed', ...options, '--entry-file', entryPath, '--bundle-output', bundlePath],
    PROJECT_ROOT,
    { EXPO_OVERRIDE_METRO_CONFIG: metroConfigPath },
  );
  const script = `${readFileSync(bundlePath, 'utf8')}\nregistry.widgets.${WIDGET_NAME}`;
  return runInNewContext(script) as { layout: string; initialProps: object };
}

function flattenNodes(node: ViewNode): ViewNode[] {
  const children = [node.props.children].flat();
  return [node, ...children.flatMap((child) => (child ? flattenNodes(child) : []))];
}

export function loadWidgetRuntime(): WidgetRuntime {
  const { layout, initialProps } = loadEmbeddedWidget();
  const bundlePath = join(OUTPUT_DIRECTORY, 'runtime.js');
  runPackageScript('expo-widgets/scripts/build-bundle.mjs', [PROJECT_ROOT, 'ios', bundlePath]);
  const context = createContext({ console });
  runInContext(readFileSync(bundlePath, 'utf8'), context);
  runInContext(`__expoWidgetLayout = ${layout}`, context);
  return {
    initialProps,
    renderNodes: (...args) =>
      flattenNodes(
        runInContext(`__expoWidgetRender(...${JSON.stringify(args)})`, context) as ViewNode,
      ),
  };
}
