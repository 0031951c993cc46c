import type { ReactElement } from 'react';
import type { NotificationPermission } from '../../services/notifier/Notifier';
import { Choice, PanelSection, Toggle, type SectionProps } from './controls';
import { useObservable } from './useObservable';

const PROMPT_ANSWERS = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
] as const;
const PERMISSIONS = [
  { value: 'undetermined', label: 'Not asked' },
  ...PROMPT_ANSWERS,
  { value: 'channelDisabled', label: 'Channel off' },
] as const;

export function PermissionSection({ app }: SectionProps): ReactElement {
  const { notifier, device } = app.services;
  const { permission, promptAnswer, schedulingFails } = useObservable(notifier);

  function setPermission(nextPermission: NotificationPermission): void {
    notifier.setPermission(nextPermission);
    device.enterForeground();
  }

  return (
    <PanelSection title="Notifications">
      <Choice label="Permission" value={permission} options={PERMISSIONS} onChange={setPermission} />
      <Choice
        label="Answer to the system prompt"
        value={promptAnswer}
        options={PROMPT_ANSWERS}
        onChange={notifier.setPromptAnswer}
      />
      <Toggle label="Scheduling fails" value={schedulingFails} onChange={notifier.setSchedulingFails} />
    </PanelSection>
  );
}
