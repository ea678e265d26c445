import { ELEMENT_PROPERTIES, rankElements, type ElementProperty } from '../../../utils/catalog';
import type { Element } from '../../../utils/catalog/types';
import { CATEGORY_LABELS, formatAtomicMass } from '../../../utils/format/formatElement';
import { MISSING_VALUE } from '../../../utils/format/formatNumber';
import type { TemperatureUnit } from '../../../utils/format/formatTemperature';
import { STATE_LABELS } from '../../../utils/format/physicalLabels';
import { CATEGORY_COLORS, COLORS, STATE_COLORS, type ColorScheme } from '../../theme';
import { getHeatColors } from './heatColors';
import type { Coloring, ColorMode, HeatCell, LegendEntry } from './types';

export const STATE_MODE_NAME = 'State at 25 °C';

interface ColoringOptions {
  elements: Element[];
  scheme: ColorScheme;
  temperatureUnit: TemperatureUnit;
}

/** One entry for each key of labels that occurs in elements. */
function createLegendEntries<Key extends string>(
  elements: Element[],
  getKey: (element: Element) => Key,
  labels: Record<Key, string>,
  colors: Record<Key, string>,
): LegendEntry[] {
  return (Object.keys(labels) as Key[])
    .map(key => ({
      label: labels[key],
      color: colors[key],
      elements: elements.filter(element => getKey(element) === key),
    }))
    .filter(entry => entry.elements.length > 0);
}

function colorByCategory({ elements, scheme }: ColoringOptions): Coloring {
  const colors = CATEGORY_COLORS[scheme];
  const cells = elements.map(element => ({
    element,
    backgroundColor: colors[element.category],
    textColor: COLORS[scheme].text,
    valueText: formatAtomicMass(element),
    description: `${formatAtomicMass(element)} g/mol, ${CATEGORY_LABELS[element.category]}`,
  }));
  const entries = createLegendEntries(elements, item => item.category, CATEGORY_LABELS, colors);
  return { cells, legend: { kind: 'discrete', title: 'Category', isTitleVisible: false, entries } };
}

function colorByState({ elements, scheme }: ColoringOptions): Coloring {
  const colors = STATE_COLORS[scheme];
  const cells = elements.map(element => ({
    element,
    backgroundColor: colors[element.stateAt25C],
    textColor: COLORS[scheme].text,
    valueText: STATE_LABELS[element.stateAt25C],
    description: `${STATE_LABELS[element.stateAt25C]} at 25 °C`,
  }));
  const entries = createLegendEntries(elements, item => item.stateAt25C, STATE_LABELS, colors);
  return {
    cells,
    legend: { kind: 'discrete', title: STATE_MODE_NAME, isTitleVisible: true, entries },
  };
}

function colorByProperty(property: ElementProperty, options: ColoringOptions): Coloring {
  const { elements, scheme, temperatureUnit } = options;
  const { name, note } = property;
  const unit = property.getUnit(temperatureUnit);
  const missingColor = CATEGORY_COLORS[scheme].unknown;
  const rankedValues = rankElements(elements, property);
  const maximum = rankedValues[0].value;
  const minimum = rankedValues[rankedValues.length - 1].value;

  const ranking = rankedValues.map(({ element, value }): HeatCell => {
    const fraction = (value - minimum) / (maximum - minimum);
    const valueText = property.formatValue(element, temperatureUnit);
    const description = `${valueText} ${unit}, ${name}`;
    return { element, fraction, valueText, description, ...getHeatColors(fraction) };
  });
  const cellsByElement = new Map(ranking.map(cell => [cell.element, cell]));
  const cells = elements.map(
    element =>
      cellsByElement.get(element) ?? {
        element,
        backgroundColor: missingColor,
        textColor: COLORS[scheme].text,
        valueText: MISSING_VALUE,
        description: `no value, ${name}`,
      },
  );
  const missingCount = elements.length - ranking.length;
  return {
    cells,
    legend: { kind: 'heat', title: name, unit, note, ranking, missingColor, missingCount },
  };
}

export function createColoring(mode: ColorMode, options: ColoringOptions): Coloring {
  switch (mode) {
    case 'category':
      return colorByCategory(options);
    case 'state':
      return colorByState(options);
    default:
      return colorByProperty(ELEMENT_PROPERTIES[mode], options);
  }
}
