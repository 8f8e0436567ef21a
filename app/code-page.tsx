import type { ReactElement } from 'react';

import { OptionRow } from '@/components/ui/option-row';
import { Screen, ScrollColumn } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { CODE_PAGES } from '@/lib/io/text/code-pages';
import { codePageName } from '@/lib/wording/code-page-names';
import { reopenWithEncoding } from '@/store/import/open';

export function CodePageScreen(): ReactElement {
  const wording = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const { assumedEncoding } = useOpenProject().schedule.warnings;
  return (
    <Screen>
      <TopBar title={wording.t('overview.pickCodePage')} onBack={routes.goBack} />
      <ScrollColumn>
        {CODE_PAGES.map((label) => (
          <OptionRow
            key={label}
            title={codePageName(wording, label)}
            mark={{ role: 'radio', isOn: label === assumedEncoding }}
            onPress={() => void dispatch(reopenWithEncoding(label))}
          />
        ))}
      </ScrollColumn>
    </Screen>
  );
}
