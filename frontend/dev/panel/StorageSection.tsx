import type { ReactElement } from 'react';
import { ButtonRow, PanelButton, PanelSection, Toggle, type SectionProps } from './controls';
import { useObservable } from './useObservable';

export function StorageSection({ app, restartApp }: SectionProps): ReactElement {
  const { storage, snapshotFile } = app.services;
  const { readsFail, writesFail, writeCount } = useObservable(storage);

  function restartAfter(damageData: () => void): void {
    damageData();
    restartApp();
  }

  return (
    <PanelSection title="Storage" status={`Writes since launch: ${writeCount}`}>
      <Toggle label="Writes fail" value={writesFail} onChange={storage.setWritesFail} />
      <Toggle label="Reads fail" value={readsFail} onChange={storage.setReadsFail} />
      <ButtonRow>
        <PanelButton label="Corrupt store" variant="danger" onClick={() => restartAfter(storage.corrupt)} />
        <PanelButton label="Empty store" variant="danger" onClick={() => restartAfter(storage.clear)} />
        <PanelButton label="Corrupt snapshot" variant="danger" onClick={() => restartAfter(snapshotFile.corrupt)} />
      </ButtonRow>
    </PanelSection>
  );
}
