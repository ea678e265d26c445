import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectDefaultGasConditions, selectSigFigs } from '../../../store/settingsSlice';
import type { Material } from '../../../utils/chemistry/stoichiometry/amounts';
import { formatQuantity } from '../../../utils/format/formatQuantity';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormulaText } from '../../components/FormulaText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../theme';
import { ConversionTool, type ConversionDraft } from './ConversionTool';
import { DilutionTool } from './DilutionTool';
import { SolutionTool } from './SolutionTool';
import { useQuantityForm } from './useQuantityForm';

export interface Solute extends Material {
  formula: string;
  /** Null for a typed formula. */
  name: string | null;
}

type ToolName = 'convert' | 'prepare' | 'dilute';

const TOOL_OPTIONS: { value: ToolName; label: string }[] = [
  { value: 'convert', label: 'Convert' },
  { value: 'prepare', label: 'Prepare' },
  { value: 'dilute', label: 'Dilute' },
];

/** Holds the entries of all three tools, so that switching between them loses nothing. */
export function AmountTools({ solute }: { solute: Solute }): ReactElement {
  const sigFigs = useAppSelector(selectSigFigs);
  const gasPreset = useAppSelector(selectDefaultGasConditions);
  const { name, formula, molarMass, state, densityGPerMl } = solute;
  const [toolName, setToolName] = useState<ToolName>('convert');
  const [conversionDraft, setConversionDraft] = useState<ConversionDraft>({
    text: '',
    unit: 'g',
    state,
    densityTexts: { [state]: densityGPerMl?.toString() },
    gasPreset,
  });
  const solutionForm = useQuantityForm({ concentration: 'mol/L', volume: 'mL', mass: 'g' });
  const dilutionForm = useQuantityForm({
    stockConcentration: 'mol/L',
    stockVolume: 'mL',
    finalConcentration: 'mol/L',
    finalVolume: 'mL',
  });

  return (
    <>
      <Card style={styles.summary}>
        <View style={styles.names}>
          {name !== null && <AppText variant="strong">{name}</AppText>}
          <FormulaText
            formula={formula}
            variant={name === null ? 'strong' : 'bodyMedium'}
            color="accent"
          />
        </View>
        <AppText color="textSecondary">
          {formatQuantity({ value: molarMass, unit: 'g/mol' }, sigFigs)}
        </AppText>
      </Card>
      <SegmentedControl
        label="Task"
        options={TOOL_OPTIONS}
        value={toolName}
        onChange={setToolName}
      />
      {toolName === 'convert' && (
        <ConversionTool
          molarMass={molarMass}
          draft={conversionDraft}
          onChange={setConversionDraft}
        />
      )}
      {toolName === 'prepare' && <SolutionTool form={solutionForm} material={solute} />}
      {toolName === 'dilute' && <DilutionTool form={dilutionForm} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: 0,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
