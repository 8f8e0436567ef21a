import { useState, type ReactElement } from 'react';

import { useWording } from '@/hooks/use-wording';
import type { Reading } from '@/lib/io/text/readings';
import { codePageName } from '@/lib/wording/code-page-names';
import { oneLine } from '@/lib/wording/plain-text';

import { Button } from '../ui/button';
import { Label } from '../ui/label';
import { PanelButton } from '../ui/panel';

interface CodePageQuestionProps {
  /** The likeliest comes first. */
  readings: readonly Reading[];
  onPick: (encoding: string) => void;
}

/** Shows the file's own names in each code page. It stands inside a `Stacked`. */
export function CodePageQuestion({ readings, onPick }: CodePageQuestionProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? readings : readings.filter(({ isOnFirstScreen }) => isOnFirstScreen);
  return (
    <>
      <Label role="heading" capitals size="lead">
        {t('codePage.question')}
      </Label>
      <Label>{t('codePage.why')}</Label>
      {shown.map(({ encoding, names }) => {
        const page = codePageName(wording, encoding);
        return (
          <PanelButton key={encoding} label={[...names, page].join(', ')} onPress={() => onPick(encoding)}>
            {names.map((name, place) => (
              <Label key={place} weight="bold" numberOfLines={4}>
                {oneLine(name)}
              </Label>
            ))}
            <Label size="small" ink="muted">
              {page}
            </Label>
          </PanelButton>
        );
      })}
      {shown.length < readings.length && (
        <Button variant="plain" title={t('codePage.more')} onPress={() => setIsWhole(true)} />
      )}
    </>
  );
}
