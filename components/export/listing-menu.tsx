import type { ReactElement } from 'react';

import { Label } from '@/components/ui/label';
import { Stacked } from '@/components/ui/screen';
import { EXPORTS, kindsOf, type ExportKind, type ExportRequest, type ExportSource } from '@/lib/export/catalogue';
import { isFiltering } from '@/lib/queries/filter';
import { outlineOf } from '@/lib/queries/outline';

import { KindRows } from './kind-rows';

interface ListingMenuProps {
  source: Exclude<ExportSource, 'lookAhead'>;
  request: ExportRequest;
  onPick(kind: ExportKind, request: ExportRequest): void;
}

/** Offers the exports of the list, the Gantt and the whole schedule. */
export function ListingMenu({ source, request, onPick }: ListingMenuProps): ReactElement {
  const { summary, kinds } = offerOf(source, request);
  return (
    <>
      <Stacked>
        <Label weight="bold">{summary}</Label>
        {source === 'schedule' && kinds.length > 0 && (
          <Label size="small">{request.wording.t('export.neverCarried')}</Label>
        )}
      </Stacked>
      {kinds.length > 0 && <KindRows kinds={kinds} onPick={(kind) => onPick(kind, request)} />}
    </>
  );
}

/** No kind is offered that would hold nothing. */
function offerOf(source: ListingMenuProps['source'], request: ExportRequest): { summary: string; kinds: ExportKind[] } {
  const { project, filter } = request;
  const { t } = request.wording;
  const kinds = kindsOf(source);
  if (project.activities.length === 0) return { summary: t('project.empty'), kinds: [] };
  if (source === 'schedule') return { summary: t('export.wholeProject', { count: project.activities.length }), kinds };

  const { activities, matches } = outlineOf(project, { ...request, datedOnly: source === 'gantt' });
  if (activities.length > 0) return { summary: t('export.listed', { count: activities.length }), kinds };
  if (matches.length === 0) return { summary: t(isFiltering(filter) ? 'filter.noMatch' : 'gantt.noDates'), kinds: [] };
  return { summary: t('export.onlyBranches'), kinds: kinds.filter((kind) => EXPORTS[kind].extension === 'pdf') };
}
