import type { ReactElement, ReactNode } from 'react';
import type { RunningApp } from '../browser/RunningApp';

/** The props of every panel section. */
export interface SectionProps {
  app: RunningApp;
  /** Reloads the phone frame, as if the process were killed and launched again. */
  restartApp: () => void;
}

interface PanelSectionProps {
  title: string;
  /** A short status shown beside the title. */
  status?: string;
  children: ReactNode;
}

export function PanelSection({ title, status, children }: PanelSectionProps): ReactElement {
  return (
    <section className="panel-section" aria-label={title}>
      <header>
        <h2>{title}</h2>
        {status && <span className="panel-status">{status}</span>}
      </header>
      {children}
    </section>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <div className="panel-buttons">{children}</div>;
}

interface PanelButtonProps {
  label: string;
  onClick: () => void;
  variant?: 'primary' | 'danger';
  disabled?: boolean;
}

export function PanelButton({ label, onClick, variant, disabled }: PanelButtonProps): ReactElement {
  return (
    <button type="button" className="panel-button" data-variant={variant} disabled={disabled} onClick={() => onClick()}>
      {label}
    </button>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

export function Choice<Value>({ label, value, options, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <div className="panel-field" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="panel-segments">
        {options.map((option) => (
          <button
            key={option.label}
            type="button"
            aria-pressed={option.value === value}
            onClick={() => onChange(option.value)}
          >
            {option.label}
          </button>
        ))}
      </div>
    </div>
  );
}

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  return (
    <label className="panel-toggle">
      {label}
      <input type="checkbox" role="switch" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
