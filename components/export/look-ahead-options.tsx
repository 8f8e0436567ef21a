import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/ui/option-row';
import { TopBar } from '@/components/ui/top-bar';
import type { CrewRequest } from '@/hooks/use-export-request';
import { withTapGuard } from '@/hooks/use-tap-guard';
import { useWording } from '@/hooks/use-wording';
import { countIn, type LookAhead } from '@/lib/queries/look-ahead';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/lib/wording/languages';
import type { Wording } from '@/lib/wording/wording';

interface ExportSwitch {
  title: string;
  /** It counts the rows that the switch adds. */
  count?: number;
  isOn: boolean;
  toggle(): void;
}

/** A block without rows needs no switch. */
export function switchesOf(
  { choices, change, allTrades }: CrewRequest,
  { overdue, movedOut }: LookAhead,
  { t }: Wording,
): ExportSwitch[] {
  const switchOf = (name: Exclude<keyof typeof choices, 'language'>, title: string, count?: number): ExportSwitch => {
    return { title, count, isOn: choices[name], toggle: () => change({ [name]: !choices[name] }) };
  };
  return [
    switchOf('withMovedOut', t('lookAhead.movedOut'), countIn(movedOut)),
    switchOf('withOverdue', t('lookAhead.overdue'), countIn(overdue)),
    switchOf('hasTradeSections', t('export.tradeSections')),
    ...(allTrades ? [{ title: t('export.allTrades'), ...allTrades }] : []),
    switchOf('hasWriteIn', t('export.writeIn')),
  ].filter((one: ExportSwitch) => one.count !== 0);
}

interface LookAheadOptionsProps {
  crew: CrewRequest;
  switches: ExportSwitch[];
  onBack(): void;
}

export function LookAheadOptions({ crew: { request, change }, switches, onBack }: LookAheadOptionsProps): ReactElement {
  const { t, number, language: own } = useWording();
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  const chosen = request.wording.language;
  const pick = (language: Language): void => {
    change({ language: language === own ? null : language });
    setIsPickingLanguage(false);
  };

  if (isPickingLanguage) {
    return (
      <View role="radiogroup" aria-label={t('export.language')}>
        <TopBar title={t('export.language')} onBack={withTapGuard(() => setIsPickingLanguage(false))} />
        {LANGUAGES.map((language) => (
          <OptionRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            mark={{ role: 'radio', isOn: language === chosen }}
            onPress={withTapGuard(() => pick(language))}
          />
        ))}
      </View>
    );
  }
  return (
    <>
      <TopBar title={t('export.options')} onBack={withTapGuard(onBack)} />
      {switches.map(({ title, count, isOn, toggle }) => (
        <OptionRow
          key={title}
          title={title}
          trailing={count === undefined ? undefined : number(count)}
          mark={{ role: 'switch', isOn }}
          onPress={toggle}
        />
      ))}
      <OptionRow
        title={t('export.language')}
        trailing={LANGUAGE_NAMES[chosen]}
        mark={{ role: 'button', icon: 'translate' }}
        onPress={() => setIsPickingLanguage(true)}
      />
    </>
  );
}
