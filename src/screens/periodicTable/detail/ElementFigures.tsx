import { Fragment, type ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectTemperatureUnit } from '../../../store/settingsSlice';
import { ELEMENT_PROPERTIES } from '../../../utils/catalog';
import type { Element } from '../../../utils/catalog/types';
import { formatDiscoveryYear, formatOxidationStates } from '../../../utils/format/formatElement';
import { formatReferenceValue, MISSING_VALUE } from '../../../utils/format/formatNumber';
import { formatPropertyNotes } from '../../../utils/format/formatPropertyNotes';
import { formatTemperature } from '../../../utils/format/formatTemperature';
import { DENSITY_UNIT_SYMBOLS, STATE_LABELS } from '../../../utils/format/physicalLabels';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { PropertyGrid, PropertyTile } from '../../components/PropertyTile';

const KEY_PROPERTIES = [
  ELEMENT_PROPERTIES.atomicMass,
  ELEMENT_PROPERTIES.electronegativity,
  ELEMENT_PROPERTIES.electronAffinity,
  { ...ELEMENT_PROPERTIES.ionizationEnergy, name: 'First ionization' },
];

function formatWithUnit(value: number | null, unit: string): string {
  return value === null ? MISSING_VALUE : `${formatReferenceValue(value)} ${unit}`;
}

function appendNote(text: string, note: string | undefined): string {
  return note ? `${text} (${note})` : text;
}

function DetailCard({ rows }: { rows: Record<string, string> }): ReactElement {
  return (
    <Card>
      {Object.entries(rows).map(([name, value], index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <DetailRow name={name} value={value} />
        </Fragment>
      ))}
    </Card>
  );
}

export function KeyFigures({ element }: { element: Element }): ReactElement {
  const temperatureUnit = useAppSelector(selectTemperatureUnit);
  return (
    <PropertyGrid>
      {KEY_PROPERTIES.map(({ name, formatValue, getUnit }) => {
        const value = formatValue(element, temperatureUnit);
        return (
          <PropertyTile
            key={name}
            name={name}
            value={value}
            unit={getUnit(temperatureUnit)}
            note={value.startsWith('[') ? 'of a long-lived isotope' : undefined}
          />
        );
      })}
    </PropertyGrid>
  );
}

export function SubstanceCard({ element }: { element: Element }): ReactElement {
  const temperatureUnit = useAppSelector(selectTemperatureUnit);
  const { stateAt25C, meltingPointC, boilingPointC, densityValue, densityUnit } = element;
  const notes = formatPropertyNotes(element, temperatureUnit);
  const rows = {
    'State at 25 °C': stateAt25C === 'unknown' ? MISSING_VALUE : STATE_LABELS[stateAt25C],
    'Melting point': appendNote(
      formatTemperature(meltingPointC, temperatureUnit),
      notes.meltingPoint,
    ),
    'Boiling point': appendNote(
      formatTemperature(boilingPointC, temperatureUnit),
      notes.boilingPoint,
    ),
    Density: appendNote(
      formatWithUnit(densityValue, DENSITY_UNIT_SYMBOLS[densityUnit]),
      notes.density,
    ),
  };
  return <DetailCard rows={rows} />;
}

export function AtomCard({ element }: { element: Element }): ReactElement {
  const { oxidationStates, rareOxidationStates, hasStandardAtomicWeight, atomicMass } = element;
  const rows = {
    'Oxidation states': formatOxidationStates(oxidationStates),
    ...(rareOxidationStates.length > 0 && {
      'Less common states': formatOxidationStates(rareOxidationStates),
    }),
    'Covalent radius': formatWithUnit(element.atomicRadiusPm, 'pm'),
    'Standard atomic weight': formatReferenceValue(hasStandardAtomicWeight ? atomicMass : null),
    Discovered: formatDiscoveryYear(element.discoveryYear),
  };
  return <DetailCard rows={rows} />;
}
