import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

export type Platform = 'android' | 'ios';

const REACT_NATIVE_CLI_PATH = path.resolve('node_modules/react-native/cli.js');

/** Bundles as the native release builds do, and writes a source map to `${bundlePath}.map`. */
export function buildMetroBundle(entryPath: string, platform: Platform, bundlePath: string): void {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(
    process.execPath,
    [
      REACT_NATIVE_CLI_PATH,
      'bundle',
      `--entry-file=${entryPath}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}
