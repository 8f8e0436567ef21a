import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageDrawing } from '@/components/export/page-drawing';
import { BORDER } from '@/constants/metrics';
import { PRINT_PALETTE } from '@/constants/palettes';
import { useLook } from '@/hooks/use-look';
import { useWording } from '@/hooks/use-wording';
import { prepareExport, type ExportRequest } from '@/lib/export/catalogue';
import type { Page } from '@/lib/export/page/page';
import { pageSizeFor } from '@/lib/export/page/paper';
import { CancelledError, Pacer } from '@/lib/io/pacer';

/** The preview keeps its size while it is drawn, so that nothing moves under the thumb. */
export function FirstPage({ request, width }: { request: ExportRequest; width: number }): ReactElement {
  const { palette } = useLook();
  const { t } = useWording();
  const page = useFirstPage(request);
  const paper = pageSizeFor(request.wording.region);
  const size = { width, height: (width * paper.height) / paper.width };
  return (
    <View
      accessible
      role="img"
      aria-label={t('export.firstPage')}
      style={[styles.paper, { borderColor: palette.frame }]}
    >
      <View aria-hidden testID="first-page" style={size}>
        {page && <PageDrawing page={page} width={width} />}
      </View>
    </View>
  );
}

function useFirstPage(request: ExportRequest): Page | null {
  const [page, setPage] = useState<Page | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void prepareExport('LA_IMAGE', request, new Pacer({ signal }))
      .then(({ render }) => render())
      .then(
        // A page has hundreds of shapes, and in a transition React makes them in slices.
        (output) => !signal.aborted && output.type === 'image' && startTransition(() => setPage(output.page)),
        (error) => (error instanceof CancelledError ? undefined : Promise.reject(error)),
      );
    return () => controller.abort();
  }, [request]);
  return page;
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'flex-start', borderWidth: BORDER.rule, backgroundColor: PRINT_PALETTE.page },
});
