import type { ReactElement } from 'react';
import { Choice, PanelSection } from './controls';

export interface Display {
  width: number;
  fontScale: number;
}

interface Props {
  display: Display;
  onChange: (display: Display) => void;
}

const WIDTHS = [320, 390, 430].map((value) => ({ value, label: `${value} dp` }));
const FONT_SCALES = [1, 1.3, 2].map((value) => ({ value, label: `${value * 100}%` }));

export function DisplaySection({ display, onChange }: Props): ReactElement {
  return (
    <PanelSection title="Display">
      <Choice
        label="Width"
        value={display.width}
        options={WIDTHS}
        onChange={(width) => onChange({ ...display, width })}
      />
      <Choice
        label="Text size"
        value={display.fontScale}
        options={FONT_SCALES}
        onChange={(fontScale) => onChange({ ...display, fontScale })}
      />
    </PanelSection>
  );
}
