import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const OUR_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
const ANIMATED_LIBRARIES =
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller)\/.*\.js$/;
const MENTIONS_WORKLETS = /worklet|useAnimated|useDerived|Gesture\./;

/** Runs Reanimated's Babel plugin, as Metro does. Without it, gestures build but silently do nothing. */
export function workletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [OUR_SOURCE, ANIMATED_LIBRARIES], code: MENTIONS_WORKLETS },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
