import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { JobProgress, Working } from '@/components/export/job-progress';
import { ListingMenu } from '@/components/export/listing-menu';
import { LookAheadMenu } from '@/components/export/look-ahead-menu';
import { PageSnapshot } from '@/components/export/page-snapshot';
import { OlderUpdateBar } from '@/components/stale-bars';
import { Button } from '@/components/ui/button';
import { Label } from '@/components/ui/label';
import { Panel } from '@/components/ui/panel';
import { Stacked } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useExport } from '@/hooks/use-export';
import { useCrewRequest, useExportRequest } from '@/hooks/use-export-request';
import type { StackRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import type { ExportRequest, ExportSource } from '@/lib/export/catalogue';
import type { PictureOrder } from '@/lib/export/page/picture';

export function ExportScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Export'>): ReactElement {
  const { t } = useWording();
  const request = useExportRequest();
  if (request) return <ExportSheet source={route.params.source} request={request} onClose={navigation.goBack} />;
  return (
    <Sheet title={t('export.title')} onClose={navigation.goBack}>
      <Stacked>
        <Working label={t('export.comparing')} fraction={null} />
      </Stacked>
    </Sheet>
  );
}

interface ExportSheetProps {
  source: ExportSource;
  request: ExportRequest;
  onClose(): void;
}

function ExportSheet({ source, request, onClose }: ExportSheetProps): ReactElement {
  const { t } = useWording();
  const forCrew = useCrewRequest(request);
  const [snapshot, setSnapshot] = useState<PictureOrder | null>(null);
  const { job, start, acceptWarnings, cancel } = useExport((page) =>
    new Promise<Uint8Array>((resolve, reject) => setSnapshot({ page, resolve, reject })).finally(() =>
      setSnapshot(null),
    ),
  );
  const hasNextCard = job?.status === 'DONE' && job.cardNumber < job.cardCount;
  const isDone = job?.status === 'DONE' && !hasNextCard;
  useEffect(() => {
    if (isDone) onClose();
  }, [isDone, onClose]);

  const isRunning = job !== null && job.status !== 'FAILED';
  return (
    <>
      {snapshot && <PageSnapshot order={snapshot} />}
      {/* A new key starts each state at the top of its scroll, where an error stands. */}
      <Sheet key={job?.status} title={t(isRunning ? `export.kind.${job.kind}` : 'export.title')} onClose={onClose}>
        {job?.error && (
          <Stacked>
            <Panel role="alert" ink="critical">
              <Label weight="bold">{job.error}</Label>
              {job.cause && (
                <Label size="small" ink="muted" selectable>
                  {job.cause}
                </Label>
              )}
            </Panel>
          </Stacked>
        )}
        {!isRunning && <OlderUpdateBar />}
        {hasNextCard ? (
          <Stacked>
            <Button
              icon="share-variant"
              title={t('export.nextCard', { number: job.cardNumber + 1, total: job.cardCount })}
              onPress={() => start(job.kind, { ...forCrew.request, cardNumber: job.cardNumber + 1 })}
            />
            <Button
              variant="plain"
              title={t('export.sameCard', { number: job.cardNumber })}
              onPress={() => start(job.kind, { ...forCrew.request, cardNumber: job.cardNumber })}
            />
          </Stacked>
        ) : isRunning ? (
          <JobProgress job={job} onAccept={acceptWarnings} onCancel={cancel} />
        ) : source === 'lookAhead' ? (
          <LookAheadMenu crew={forCrew} onPick={start} />
        ) : (
          <ListingMenu source={source} request={request} onPick={start} />
        )}
      </Sheet>
    </>
  );
}
