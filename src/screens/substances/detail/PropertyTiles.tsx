import type { ReactElement } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSigFigs, selectTemperatureUnit } from '../../../store/settingsSlice';
import { ROOM_TEMPERATURE_C } from '../../../utils/catalog/getPhaseRanges';
import type { Substance } from '../../../utils/catalog/types';
import { formatReferenceValue, formatSignificant } from '../../../utils/format/formatNumber';
import {
  formatTemperature,
  formatTemperatureValue,
  TEMPERATURE_UNIT_SYMBOLS,
} from '../../../utils/format/formatTemperature';
import { DENSITY_UNIT_SYMBOLS } from '../../../utils/format/physicalLabels';
import { PropertyGrid, PropertyTile } from '../../components/PropertyTile';
import { useCopyText } from './useCopyText';

function getMeltingNote({ sublimes, decomposesOn, meltingPointC }: Substance): string | undefined {
  if (decomposesOn === 'melting') {
    return 'decomposes';
  }
  // A solid that sublimes at 1 atm melts only at a higher pressure.
  return sublimes && meltingPointC !== null ? 'under pressure' : undefined;
}

function getBoilingNote({ sublimes, decomposesOn }: Substance): string | undefined {
  if (sublimes) {
    return 'sublimes';
  }
  return decomposesOn === 'boiling' ? 'decomposes' : undefined;
}

interface PropertyTilesProps {
  molarMass: number;
  substance: Substance | null;
}

export function PropertyTiles({ molarMass, substance }: PropertyTilesProps): ReactElement {
  const copyText = useCopyText();
  const sigFigs = useAppSelector(selectSigFigs);
  const temperatureUnit = useAppSelector(selectTemperatureUnit);
  const gasNote = `ideal gas, ${formatTemperature(ROOM_TEMPERATURE_C, temperatureUnit)}, 1\u00a0atm`;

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
        note={substance?.sources.density === 'ideal-gas' ? gasNote : undefined}
        onCopy={copyText}
      />
      <PropertyTile
        name="Melting point"
        value={formatTemperatureValue(substance?.meltingPointC ?? null, temperatureUnit)}
        unit={TEMPERATURE_UNIT_SYMBOLS[temperatureUnit]}
        note={substance ? getMeltingNote(substance) : undefined}
        onCopy={copyText}
      />
      <PropertyTile
        name="Boiling point"
        value={formatTemperatureValue(substance?.boilingPointC ?? null, temperatureUnit)}
        unit={TEMPERATURE_UNIT_SYMBOLS[temperatureUnit]}
        note={substance ? getBoilingNote(substance) : undefined}
        onCopy={copyText}
      />
    </PropertyGrid>
  );
}
