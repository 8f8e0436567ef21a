import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { Label } from '@/components/ui/label';
import { OptionRow } from '@/components/ui/option-row';
import { Stacked } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';
import type { ExportKind } from '@/lib/export/catalogue';

const ICONS: Record<ExportKind, IconName> = {
  LA_PDF: 'file-pdf-box',
  LA_CARD: 'cellphone-text',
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

interface KindRowsProps {
  kinds: ExportKind[];
  /** Each stands before its kind's hint. */
  notes?: Partial<Record<ExportKind, string>>;
  onPick(kind: ExportKind): void;
}

export function KindRows({ kinds, notes, onPick }: KindRowsProps): ReactElement {
  const { t } = useWording();
  return (
    <>
      {kinds.map((kind) => (
        <OptionRow
          key={kind}
          title={t(`export.kind.${kind}`)}
          hint={[notes?.[kind], t(`export.hint.${kind}`)].filter(Boolean).join('\n')}
          mark={{ role: 'button', icon: ICONS[kind] }}
          onPress={() => onPick(kind)}
        />
      ))}
      <Stacked>
        <Label size="small" ink="muted">
          {t('export.privacy')}
        </Label>
      </Stacked>
    </>
  );
}
