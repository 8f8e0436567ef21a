import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Label } from '@/components/ui/label';
import { Meter } from '@/components/ui/meter';
import { Panel } from '@/components/ui/panel';
import { Stacked } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';
import type { ExportJob } from '@/store/export-slice';

interface JobProgressProps {
  job: ExportJob;
  onAccept(): void;
  onCancel(): void;
}

/** Shows an export's warnings until they are accepted, and then its progress. */
export function JobProgress({ job: { warnings, progress }, onAccept, onCancel }: JobProgressProps): ReactElement {
  const { t } = useWording();
  return (
    <Stacked>
      {warnings.length > 0 ? (
        <>
          <Panel role="alert" ink="late">
            {warnings.map((warning) => (
              <Label key={warning} weight="medium">
                {warning}
              </Label>
            ))}
          </Panel>
          <Button title={t('export.goOn')} onPress={onAccept} />
        </>
      ) : (
        <Working label={t('export.working')} fraction={progress} />
      )}
      <Button variant="plain" title={t('action.cancel')} onPress={onCancel} />
    </Stacked>
  );
}

export function Working({ label, fraction }: { label: string; fraction: number | null }): ReactElement {
  return (
    <>
      <Label weight="medium">{label}</Label>
      <Meter label={label} fraction={fraction} />
    </>
  );
}
