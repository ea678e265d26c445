import type { ElementPropertyId } from '../../../utils/catalog';
import type { Element } from '../../../utils/catalog/types';
import type { CellColors } from './heatColors';

export type ColorMode = 'category' | 'state' | ElementPropertyId;

/** How one element appears in a color mode. */
export interface Cell extends CellColors {
  element: Element;
  /** The value being colored, or the atomic mass in the category mode. */
  valueText: string;
  /** valueText with its unit and meaning, for screen readers. */
  description: string;
}

export interface HeatCell extends Cell {
  /** The value's position on the heat scale, from 0 to 1. */
  fraction: number;
}

export interface LegendEntry {
  label: string;
  color: string;
  elements: Element[];
}

export interface DiscreteLegend {
  kind: 'discrete';
  title: string;
  /** False when the color mode control already shows the title. */
  isTitleVisible: boolean;
  entries: LegendEntry[];
}

export interface HeatLegend {
  kind: 'heat';
  title: string;
  unit: string;
  note?: string;
  /** The elements that have a value, highest first. */
  ranking: HeatCell[];
  missingColor: string;
  missingCount: number;
}

export interface Coloring {
  /** Ordered by atomic number. */
  cells: Cell[];
  legend: DiscreteLegend | HeatLegend;
}
