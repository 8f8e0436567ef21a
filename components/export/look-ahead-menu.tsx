import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WeeksOverBar } from '@/components/stale-bars';
import { Label } from '@/components/ui/label';
import { OptionRow } from '@/components/ui/option-row';
import { Stacked } from '@/components/ui/screen';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { useCalendarCorrections, type CrewRequest } from '@/hooks/use-export-request';
import { useIsShortWindow } from '@/hooks/use-short-window';
import { useWording } from '@/hooks/use-wording';
import { kindsOf, type ExportKind, type ExportRequest } from '@/lib/export/catalogue';
import { handoutOf, onlyDayText, type Handout } from '@/lib/export/handout';
import { scopeOf } from '@/lib/export/scope';
import { lookAheadOf } from '@/lib/queries/look-ahead';
import { LANGUAGE_NAMES } from '@/lib/wording/languages';
import { joinParts } from '@/lib/wording/plain-text';
import { spanText } from '@/lib/wording/spans';

import { FirstPage } from './first-page';
import { KindRows } from './kind-rows';
import { LookAheadOptions, switchesOf } from './look-ahead-options';

/** The preview takes this share of the sheet's width, or of the screen's height where that is less. */
const PREVIEW_SHARE = 0.42;

interface LookAheadMenuProps {
  crew: CrewRequest;
  onPick(kind: ExportKind, request: ExportRequest): void;
}

/** Opens on what the crew will get, and the ways to share it. */
export function LookAheadMenu({ crew, onPick }: LookAheadMenuProps): ReactElement {
  const { request, choices } = crew;
  const wording = useWording();
  const { t } = wording;
  const isShort = useIsShortWindow();
  const [showsOptions, setShowsOptions] = useState(false);
  const lookAhead = useMemo(() => lookAheadOf(request.project, request), [request]);
  const handout = useMemo(() => handoutOf({ ...request, wording }, lookAhead), [request, wording, lookAhead]);
  const corrections = useCalendarCorrections(request, handout);
  const switches = switchesOf(crew, lookAhead, wording);
  if (showsOptions) return <LookAheadOptions crew={crew} switches={switches} onBack={() => setShowsOptions(false)} />;

  const language = choices.language ? LANGUAGE_NAMES[request.wording.language] : '';
  const on = joinParts(
    [...switches.filter(({ isOn }) => isOn).map(({ title }) => title), language],
    wording.isRightToLeft,
  );
  // With no rows left, the calendar still has stale events to mend.
  const kinds = kindsOf('lookAhead').filter((kind) => handout.count > 0 || (kind === 'LA_ICS' && corrections > 0));
  const notes = { LA_ICS: corrections > 0 ? t('export.corrects', { count: corrections }) : '' };
  return (
    <View style={isShort && styles.sideBySide}>
      <View style={isShort && styles.half}>
        <WeeksOverBar />
        <Summary request={request} handout={handout} />
        <OptionRow
          title={t('export.options')}
          hint={on && t('export.optionsOn', { names: on })}
          mark={{ role: 'button', icon: 'tune' }}
          onPress={() => setShowsOptions(true)}
        />
      </View>
      {kinds.length > 0 && (
        <View style={isShort && styles.half}>
          <KindRows kinds={kinds} notes={notes} onPick={(kind) => onPick(kind, request)} />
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

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACE.sm + SPACE.xs, paddingVertical: SPACE.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  facts: { flex: 1, gap: 2 },
});
