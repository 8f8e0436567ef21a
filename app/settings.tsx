import { useState, type ReactElement } from 'react';

import appConfig from '@/app.json';
import { Chip } from '@/components/ui/chip';
import { Heading } from '@/components/ui/heading';
import { Label } from '@/components/ui/label';
import { Line } from '@/components/ui/line';
import { OptionRow } from '@/components/ui/option-row';
import { Footer, Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { THEMES } from '@/constants/palettes';
import { shareText } from '@/device/outgoing/share-text';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/wording/languages';
import { changeSettings } from '@/store/settings';
import type { Settings } from '@/store/settings-slice';

const { version } = appConfig.expo;

export function SettingsScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const settings = useAppSelector((state) => state.settings);
  const [isSaved, setIsSaved] = useState(true);
  const change = (fields: Partial<Settings>): void => void dispatch(changeSettings(fields)).then(setIsSaved);

  return (
    <Screen>
      <TopBar title={t('settings.title')} onBack={routes.goBack} />
      <ScrollColumn>
        <Heading>{t('settings.theme')}</Heading>
        <Stacked>
          <Line wraps role="radiogroup" aria-label={t('settings.theme')}>
            {THEMES.map((theme) => (
              <Chip
                key={theme}
                role="radio"
                title={t(`settings.themes.${theme}`)}
                isOn={settings.theme === theme}
                onPress={() => change({ theme })}
              />
            ))}
          </Line>
        </Stacked>

        <Heading>{t('settings.language')}</Heading>
        <Stacked>
          <Line wraps role="radiogroup" aria-label={t('settings.language')}>
            {LANGUAGES.map((language) => (
              <Chip
                key={language}
                role="radio"
                keepsCase
                title={LANGUAGE_NAMES[language]}
                isOn={settings.language === language}
                onPress={() => change({ language })}
              />
            ))}
          </Line>
        </Stacked>

        <Heading>{t('settings.about')}</Heading>
        <Stacked>
          <Label weight="bold">{`${t('app.name')} · ${t('settings.version', { version })}`}</Label>
          <Label>{t('settings.aboutText')}</Label>
        </Stacked>
        <OptionRow
          title={t('privacy.title')}
          mark={{ role: 'button', icon: 'shield-lock' }}
          onPress={() => routes.navigate('Privacy')}
        />
        <OptionRow
          title={t('settings.rate')}
          mark={{ role: 'button', icon: 'star' }}
          onPress={() => void shareText(t('settings.rateMessage', { version }), t('settings.rate'))}
        />
        <OptionRow
          title={t('settings.suggest')}
          mark={{ role: 'button', icon: 'email' }}
          onPress={() => void shareText(t('settings.suggestMessage', { version }), t('settings.suggest'))}
        />
      </ScrollColumn>
      {!isSaved && (
        <Footer>
          <Label role="alert" ink="critical" weight="bold">
            {t('settings.notSaved')}
          </Label>
        </Footer>
      )}
    </Screen>
  );
}
