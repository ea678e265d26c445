// Renders assets/icon.svg as the launcher icons, the launch screens' image and the favicon.
import { readFileSync } from 'node:fs';
import { renderIcon, type IconFile } from './renderIcon';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSET_DIRECTORY = 'ios/Molwright/Images.xcassets';

/** In density-independent pixels on Android, and in points on iOS. */
const LAUNCH_ICON_SIZE = 128;
const ANDROID_SPLASH_CANVAS_SIZE = 288;

function listAndroidIcons(density: string, scale: number): IconFile[] {
  const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  // Android 7 has no adaptive icons, and draws these two without a mask.
  const legacySize = { sizePx: 44 * scale, marginPx: 2 * scale };
  return [
    { outputPath: `${mipmapDirectory}/ic_launcher.png`, variant: 'rounded', ...legacySize },
    { outputPath: `${mipmapDirectory}/ic_launcher_round.png`, variant: 'circle', ...legacySize },
    {
      // An adaptive icon shows the middle 72 dp of a 108 dp layer.
      outputPath: `${mipmapDirectory}/ic_launcher_foreground.png`,
      variant: 'foreground',
      sizePx: 72 * scale,
      marginPx: 18 * scale,
    },
    {
      outputPath: `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_icon.png`,
      variant: 'rounded',
      sizePx: LAUNCH_ICON_SIZE * scale,
      marginPx: ((ANDROID_SPLASH_CANVAS_SIZE - LAUNCH_ICON_SIZE) / 2) * scale,
    },
  ];
}

/** Lists the images that the set's Contents.json declares. Only icon sets declare a size. */
function listIosIcons(setName: string, variant: IconFile['variant']): IconFile[] {
  const setDirectory = `${IOS_ASSET_DIRECTORY}/${setName}`;
  const { images }: { images: { filename: string; scale: string; size?: string }[] } = JSON.parse(
    readFileSync(`${setDirectory}/Contents.json`, 'utf8'),
  );
  return images.map(({ filename, scale, size }) => ({
    outputPath: `${setDirectory}/${filename}`,
    variant,
    sizePx: (size ? parseFloat(size) : LAUNCH_ICON_SIZE) * parseFloat(scale),
  }));
}

async function buildIcons(): Promise<void> {
  const iconFiles: IconFile[] = [
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
      listAndroidIcons(density, scale),
    ),
    ...listIosIcons('AppIcon.appiconset', 'square'),
    ...listIosIcons('LaunchIcon.imageset', 'rounded'),
    { outputPath: 'dev/favicon.png', variant: 'rounded', sizePx: 64 },
  ];
  for (const iconFile of iconFiles) {
    await renderIcon(iconFile);
    console.log(iconFile.outputPath);
  }
}

buildIcons();
