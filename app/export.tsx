import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { PageSnapshot, type SnapshotOrder } from '@/components/page-snapshot';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Label } from '@/components/ui/label';
import { Meter } from '@/components/ui/meter';
import { OptionRow } from '@/components/ui/option-row';
import { Panel } from '@/components/ui/panel';
import { Stacked } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useExport, useExportCount } from '@/hooks/use-export';
import type { StackRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import { EXPORTS, type ExportKind } from '@/lib/export/catalogue';

const ICONS: Record<ExportKind, IconName> = {
  LA_PDF: 'file-pdf-box',
  LA_CARD: 'card-text',
  LA_IMAGE: 'image',
  LA_XLSX: 'file-table',
  LA_TEXT: 'message-text',
  LA_ICS: 'calendar-plus',
  GANTT_PDF: 'file-pdf-box',
  LIST_PDF: 'file-pdf-box',
  XLSX: 'file-table',
  CSV: 'file-delimited',
  MSPDI: 'file-code',
  XER: 'file-document',
  MPX: 'file-document',
};

export function ExportScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Export'>): ReactElement {
  const { source } = route.params;
  const { t } = useWording();
  const count = useExportCount(source);
  const [snapshot, setSnapshot] = useState<SnapshotOrder | null>(null);
  const { job, start, acceptWarnings, cancel } = useExport((page) =>
    new Promise<Uint8Array>((resolve, reject) => setSnapshot({ page, resolve, reject })).finally(() =>
      setSnapshot(null),
    ),
  );
  const isDone = job?.status === 'DONE';
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  if (job && job.status !== 'FAILED') {
    return (
      <>
        {snapshot && <PageSnapshot order={snapshot} />}
        <Sheet title={t(`export.kind.${job.kind}`)} onClose={navigation.goBack}>
          <Stacked>
            {job.warnings.length > 0 ? (
              <>
                <Panel role="alert" ink="late">
                  <Label weight="medium">{job.warnings.join('\n')}</Label>
                </Panel>
                <Button title={t('export.goOn')} onPress={acceptWarnings} />
              </>
            ) : (
              <>
                <Label weight="medium">{t('export.working')}</Label>
                <Meter label={t('export.working')} fraction={job.progress} />
              </>
            )}
            <Button variant="plain" title={t('action.cancel')} onPress={cancel} />
          </Stacked>
        </Sheet>
      </>
    );
  }

  const kinds = (Object.keys(EXPORTS) as ExportKind[]).filter((kind) => EXPORTS[kind].source === source);
  const isEmpty = count === 0 && source !== 'schedule';
  return (
    <Sheet title={t('export.title')} onClose={navigation.goBack}>
      <Stacked>
        {job?.error && (
          <Panel role="alert" ink="critical">
            <Label weight="bold">{job.error}</Label>
          </Panel>
        )}
        <Label weight="bold">{t(source === 'schedule' ? 'export.wholeProject' : 'export.listed', { count })}</Label>
        {isEmpty && <Label>{t('export.allFolded')}</Label>}
      </Stacked>
      {kinds.map((kind) => (
        <OptionRow
          key={kind}
          title={t(`export.kind.${kind}`)}
          hint={t(`export.hint.${kind}`)}
          mark={{ role: 'button', icon: ICONS[kind] }}
          onPress={() => start(kind)}
        />
      ))}
      <Stacked>
        <Label size="small" ink="muted">
          {t('export.privacy')}
        </Label>
      </Stacked>
    </Sheet>
  );
}
