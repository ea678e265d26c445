import { memo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Coloring } from '../coloring/types';
import { HeatScale } from './HeatScale';
import { LegendGrid } from './LegendGrid';

interface LegendProps extends Pick<Coloring, 'legend'> {
  highlightedLabel: string | null;
  onHighlight: (label: string | null) => void;
}

export const Legend = memo(function Legend({
  legend,
  ...highlightProps
}: LegendProps): ReactElement {
  if (legend.kind === 'discrete') {
    return <LegendGrid legend={legend} {...highlightProps} />;
  }
  return (
    <Card>
      <HeatScale legend={legend} />
      {legend.note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {legend.note}
        </AppText>
      )}
    </Card>
  );
});
