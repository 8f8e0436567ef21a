import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Heading } from '@/components/ui/heading';
import { Label } from '@/components/ui/label';
import { OptionRow } from '@/components/ui/option-row';
import { Stacked } from '@/components/ui/screen';
import { BORDER, COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import type { CrewRequest } from '@/hooks/use-export-request';
import { useLook } from '@/hooks/use-look';
import { useIsShortWindow } from '@/hooks/use-short-window';
import { withTapGuard } from '@/hooks/use-tap-guard';
import { useWording } from '@/hooks/use-wording';
import { kindsOf, type ExportKind, type ExportRequest } from '@/lib/export/catalogue';
import { handoutOf, onlyDayText, type Handout } from '@/lib/export/handout';
import { scopeOf } from '@/lib/export/scope';
import { lookAheadOf } from '@/lib/queries/look-ahead';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/lib/wording/languages';
import { joinParts } from '@/lib/wording/plain-text';
import { spanText } from '@/lib/wording/spans';

import { FirstPage } from './first-page';
import { KindRows } from './kind-rows';

/** Of the sheet's width, or of the screen's height where that is less. */
const PREVIEW_SHARE = 0.42;

const SWITCH_TITLES = {
  withOverdue: 'lookAhead.overdue',
  withMovedOut: 'lookAhead.movedOut',
  hasTradeSections: 'export.tradeSections',
  hasWriteIn: 'export.writeIn',
} as const;

interface LookAheadMenuProps extends CrewRequest {
  onPick(kind: ExportKind, request: ExportRequest): void;
}

/** What the crew will get, the switches that change it, and its kinds. */
export function LookAheadMenu({ request, choices, change, allTrades, onPick }: LookAheadMenuProps): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { palette } = useLook();
  const isShort = useIsShortWindow();
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  const lookAhead = useMemo(() => lookAheadOf(request.project, request), [request]);
  const handout = handoutOf(lookAhead, wording);

  if (isPickingLanguage) {
    const pick = (language: Language): void => {
      change({ language: language === wording.language ? null : language });
      setIsPickingLanguage(false);
    };
    return <LanguageList chosen={request.wording.language} onPick={pick} />;
  }

  const switchOf = (name: keyof typeof SWITCH_TITLES, count?: number): ReactElement => (
    <OptionRow
      title={t(SWITCH_TITLES[name])}
      trailing={count === undefined ? undefined : wording.number(count)}
      mark={{ role: 'switch', isOn: choices[name] }}
      onPress={() => change({ [name]: !choices[name] })}
    />
  );
  const hasRows = handout.count > 0;
  return (
    <View style={isShort && styles.sideBySide}>
      <View style={isShort && styles.half}>
        <Summary request={request} handout={handout} />
        <View style={[styles.switches, { borderColor: palette.band }]}>
          {lookAhead.overdue.length > 0 && switchOf('withOverdue', lookAhead.overdue.length)}
          {lookAhead.movedOut.length > 0 && switchOf('withMovedOut', lookAhead.movedOut.length)}
          {(hasRows || allTrades) && switchOf('hasTradeSections')}
          {allTrades && (
            <OptionRow
              title={t('export.allTrades')}
              mark={{ role: 'switch', isOn: allTrades.isOn }}
              onPress={allTrades.toggle}
            />
          )}
          {hasRows && switchOf('hasWriteIn')}
        </View>
        {hasRows && (
          <OptionRow
            title={t('export.language')}
            trailing={LANGUAGE_NAMES[request.wording.language]}
            mark={{ role: 'button', icon: 'translate' }}
            onPress={() => setIsPickingLanguage(true)}
          />
        )}
      </View>
      {hasRows && (
        <View style={isShort && styles.half}>
          <Heading>{t('export.shareAs')}</Heading>
          <KindRows kinds={kindsOf('lookAhead')} onPick={(kind) => onPick(kind, request)} />
        </View>
      )}
    </View>
  );
}

function Summary({ request, handout }: { request: ExportRequest; handout: Handout }): ReactElement {
  const wording = useWording();
  const { width, height } = useWindowDimensions();
  const { span, count, counts, leftOut } = handout;
  const own = { ...request, wording };
  const { trades, flags, query } = scopeOf(own);
  const narrowing = joinParts([onlyDayText(own), flags, query], wording.isRightToLeft);
  return (
    <Stacked style={styles.summary}>
      {count > 0 && <FirstPage request={request} width={Math.min(width, height, COLUMN_WIDTH) * PREVIEW_SHARE} />}
      <View style={styles.facts}>
        <Label weight="heavy" size="lead" numberOfLines={3}>
          {trades || wording.t('export.allTrades')}
        </Label>
        <Label weight="bold" size="small">
          {spanText(wording, span.first, span.last, request.today)}
        </Label>
        {narrowing !== '' && <Label size="small">{narrowing}</Label>}
        {(count > 0 ? counts : [wording.t('export.nothing')]).map((text) => (
          <Label key={text} size="small">
            {text}
          </Label>
        ))}
        {leftOut.map((text) => (
          <Label key={text} size="small" weight="bold" ink="late">
            {text}
          </Label>
        ))}
      </View>
    </Stacked>
  );
}

function LanguageList({ chosen, onPick }: { chosen: Language; onPick(language: Language): void }): ReactElement {
  const { t } = useWording();
  return (
    <View role="radiogroup" aria-label={t('export.language')}>
      <Heading>{t('export.language')}</Heading>
      {LANGUAGES.map((language) => (
        <OptionRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          mark={{ role: 'radio', isOn: language === chosen }}
          onPress={withTapGuard(() => onPick(language))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACE.sm + SPACE.xs, paddingVertical: SPACE.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  facts: { flex: 1, gap: 2 },
  switches: { borderTopWidth: BORDER.rule },
});
