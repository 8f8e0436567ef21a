import { Fragment, type ReactElement } from 'react';

import { Heading } from '@/components/ui/heading';
import { Label } from '@/components/ui/label';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';

const SECTIONS = ['collected', 'kept', 'shared'] as const;

/** Both stores want a privacy policy inside the app, and this app cannot fetch one. */
export function PrivacyScreen(): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  return (
    <Screen>
      <TopBar title={t('privacy.title')} onBack={routes.goBack} />
      <ScrollColumn>
        {SECTIONS.map((section) => (
          <Fragment key={section}>
            <Heading>{t(`privacy.${section}.heading`)}</Heading>
            <Stacked>
              <Label>{t(`privacy.${section}.text`)}</Label>
            </Stacked>
          </Fragment>
        ))}
      </ScrollColumn>
    </Screen>
  );
}
