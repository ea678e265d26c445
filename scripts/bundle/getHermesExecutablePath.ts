import path from 'node:path';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** Both Hermes packages keep their executables in one subdirectory per operating system. */
export function getHermesExecutablePath(packageDirectory: string, name: string): string {
  const binaryDirectory = BINARY_DIRECTORIES[process.platform];
  if (!binaryDirectory) {
    throw new Error(`${packageDirectory} has no ${name} executable for ${process.platform}`);
  }
  return path.resolve(packageDirectory, binaryDirectory, name);
}
