import path from 'node:path';

const TOOLING_PATH_PATTERN = /^(dev|test|scripts)\/|^src\/.*\.test\.tsx?$/;

/** Returns the development-only files among a source map's absolute `sourcePaths`. */
export function findToolingSources(sourcePaths: string[], projectDirectory: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath).replaceAll(path.sep, '/'))
    .filter(relativePath => TOOLING_PATH_PATTERN.test(relativePath));
}
