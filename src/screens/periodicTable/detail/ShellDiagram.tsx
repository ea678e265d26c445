import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../theme';

const SIZE = 108;
const CENTER = SIZE / 2;
const NUCLEUS_RADIUS = 8;
const OUTER_SHELL_RADIUS = 49;
const MAX_ELECTRON_RADIUS = 3.6;

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** Spaces electronCount dots evenly around a shell, starting at the top. */
function createElectronsPath(electronCount: number, shellRadius: number, radius: number): string {
  return Array.from({ length: electronCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / electronCount;
    const x = CENTER + shellRadius * Math.sin(angle);
    const y = CENTER - shellRadius * Math.cos(angle);
    return createCirclePath(x, y, radius);
  }).join('');
}

/** A Bohr diagram. The electrons share one path, because 118 separate nodes mount slowly. */
export function ShellDiagram({ electronsPerShell }: { electronsPerShell: number[] }): ReactElement {
  const colors = useColors();
  const spacing = (OUTER_SHELL_RADIUS - NUCLEUS_RADIUS) / electronsPerShell.length;
  const electronRadius = Math.min(MAX_ELECTRON_RADIUS, spacing * 0.3);
  const shellRadii = electronsPerShell.map((_, index) => NUCLEUS_RADIUS + spacing * (index + 1));
  const shellPaths = shellRadii.map(radius => createCirclePath(CENTER, CENTER, radius));
  const electronPaths = electronsPerShell.map((electronCount, index) =>
    createElectronsPath(electronCount, shellRadii[index], electronRadius),
  );

  return (
    <Svg width={SIZE} height={SIZE}>
      <Path d={shellPaths.join('')} fill="none" stroke={colors.textSecondary} strokeOpacity={0.4} />
      <Path d={electronPaths.join('')} fill={colors.accent} />
      <Circle cx={CENTER} cy={CENTER} r={NUCLEUS_RADIUS} fill={colors.text} />
    </Svg>
  );
}
