import type { ReactElement } from 'react';

import { StartSelector } from '@/components/start-selector';
import { Button } from '@/components/ui/button';
import { Label } from '@/components/ui/label';
import { Stacked } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { weeksShifted } from '@/store/filter-slice';

/** Chooses where the three weeks start. */
export function StartScreen(): ReactElement {
  const { t } = useWording();
  const { goBack } = useRoutes();
  const dispatch = useAppDispatch();
  const isShifted = useAppSelector((state) => state.filter.shiftWeeks !== 0);
  const reset = (): void => {
    dispatch(weeksShifted(0));
    goBack();
  };
  return (
    <Sheet title={t('reference.title')} onClose={goBack}>
      <Stacked>
        <Label>{t('reference.explained')}</Label>
        <StartSelector onChosen={goBack} />
        {isShifted && <Button variant="plain" icon="restore" title={t('lookAhead.reset')} onPress={reset} />}
      </Stacked>
    </Sheet>
  );
}
