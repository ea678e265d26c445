// Builds the JavaScript half of both release builds, which needs no SDK.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { buildMetroBundle, type Platform } from './buildMetroBundle';
import { findToolingSources } from './findToolingSources';
import { getHermesExecutablePath } from './getHermesExecutablePath';

const PLATFORMS: Platform[] = ['android', 'ios'];
const HERMESC_PATH = getHermesExecutablePath('node_modules/hermes-compiler/hermesc', 'hermesc');

function assertNoToolingSources(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const toolingSources = findToolingSources(sources, process.cwd());
  if (toolingSources.length > 0) {
    throw new Error(`${bundlePath} contains development files: ${toolingSources.join(', ')}`);
  }
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const bundlePath = `build/${platform}/index.bundle`;
  const bytecodePath = `build/${platform}/index.hbc`;
  buildMetroBundle('index.js', platform, bundlePath);
  assertNoToolingSources(bundlePath);
  // As in Gradle's build, -output-source-map moves the debug information out of the bytecode.
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-output-source-map', `-out=${bytecodePath}`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bundlePath}: ${formatFileSize(bundlePath)} of JavaScript`);
  console.log(`${bytecodePath}: ${formatFileSize(bytecodePath)} of Hermes bytecode`);
}
