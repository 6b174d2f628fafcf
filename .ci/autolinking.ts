import { execFileSync } from 'node:child_process';
import path from 'node:path';
import * as v from 'valibot';

const ExpoModulesSchema = v.object({
  modules: v.array(
    v.object({
      projects: v.array(
        v.object({
          sourceDir: v.string(),
          modules: v.array(v.object({ classifier: v.string() })),
        }),
      ),
    }),
  ),
});

const ReactNativeConfigSchema = v.object({
  reactNativePath: v.string(),
  dependencies: v.record(
    v.string(),
    v.object({ platforms: v.object({ android: v.nullish(v.object({ sourceDir: v.string() })) }) }),
  ),
});

export interface AndroidLibrary {
  /** The Gradle project directory. */
  directory: string;
  /** The qualified class names of the library's Expo modules. */
  moduleClassNames: string[];
}

function runAutolinking(command: string): unknown {
  const script = require.resolve('expo/bin/autolinking');
  const parameters = [script, command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, parameters, { encoding: 'utf8' }));
}

/** Lists React Native and every library that Gradle links into the project in the working directory. */
export function listAndroidLibraries(): AndroidLibrary[] {
  const expo = v.parse(ExpoModulesSchema, runAutolinking('resolve'));
  const reactNative = v.parse(ReactNativeConfigSchema, runAutolinking('react-native-config'));

  const expoLibraries = expo.modules
    .flatMap((expoPackage) => expoPackage.projects)
    .map((project) => ({
      directory: project.sourceDir,
      moduleClassNames: project.modules.map((expoModule) => expoModule.classifier),
    }));
  const reactNativeDirectories = [
    path.join(reactNative.reactNativePath, 'ReactAndroid'),
    ...Object.values(reactNative.dependencies).flatMap(
      (dependency) => dependency.platforms.android?.sourceDir ?? [],
    ),
  ];
  return [
    ...expoLibraries,
    ...reactNativeDirectories.map((directory) => ({ directory, moduleClassNames: [] })),
  ];
}
