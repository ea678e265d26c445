import type { ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs, selectTemperatureUnit } from '../../../store/settingsSlice';
import type { Substance } from '../../../utils/catalog/types';
import { formatReferenceValue, formatSignificant } from '../../../utils/format/formatNumber';
import { formatPropertyNotes } from '../../../utils/format/formatPropertyNotes';
import {
  formatTemperatureValue,
  TEMPERATURE_UNIT_SYMBOLS,
} from '../../../utils/format/formatTemperature';
import { DENSITY_UNIT_SYMBOLS } from '../../../utils/format/physicalLabels';
import { PropertyGrid, PropertyTile } from '../../components/PropertyTile';
import { useCopyText } from './useCopyText';

interface PropertyTilesProps {
  molarMass: number;
  substance: Substance | null;
}

export function PropertyTiles({ molarMass, substance }: PropertyTilesProps): ReactElement {
  const copyText = useCopyText();
  const sigFigs = useAppSelector(selectSigFigs);
  const temperatureUnit = useAppSelector(selectTemperatureUnit);
  const notes = substance && formatPropertyNotes(substance, temperatureUnit);

  return (
    <PropertyGrid>
      <PropertyTile
        name="Molar mass"
        value={formatSignificant(molarMass, sigFigs)}
        unit="g/mol"
        onCopy={copyText}
      />
      <PropertyTile
        name="Density"
        value={formatReferenceValue(substance?.densityValue ?? null)}
        unit={DENSITY_UNIT_SYMBOLS[substance?.densityUnit ?? 'g/cm3']}
        note={notes?.density}
        onCopy={copyText}
      />
      <PropertyTile
        name="Melting point"
        value={formatTemperatureValue(substance?.meltingPointC ?? null, temperatureUnit)}
        unit={TEMPERATURE_UNIT_SYMBOLS[temperatureUnit]}
        note={notes?.meltingPoint}
        onCopy={copyText}
      />
      <PropertyTile
        name="Boiling point"
        value={formatTemperatureValue(substance?.boilingPointC ?? null, temperatureUnit)}
        unit={TEMPERATURE_UNIT_SYMBOLS[temperatureUnit]}
        note={notes?.boilingPoint}
        onCopy={copyText}
      />
    </PropertyGrid>
  );
}
