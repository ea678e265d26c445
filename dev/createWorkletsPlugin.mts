import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

const WORKLET_PATH_PATTERN =
  /^(?!.*\/node_modules\/).*\/src\/.*\.tsx?$|\/node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/;
const WORKLET_CODE_PATTERN = /worklet|react-native-reanimated|react-native-gesture-handler/;

/** Runs the Babel plugin that Metro runs. Without it, gestures silently do nothing. */
export function createWorkletsPlugin(): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: WORKLET_PATH_PATTERN, code: WORKLET_CODE_PATTERN },
      async handler(code, filePath) {
        const result = await transformAsync(code, {
          filename: filePath,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filePath.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
