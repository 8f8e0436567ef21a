import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { isByName, oppositeOf } from '@/lib/queries/choices';
import type { TradeOption } from '@/lib/queries/trade-options';
import { toggleChoice } from '@/store/trades';

import { DIMMED } from './ui/frame';
import { Icon, type IconName } from './ui/icon';
import { Label } from './ui/label';
import { Fill } from './ui/line';
import { OptionRow } from './ui/option-row';

const ACTION_WIDTH = 88;

/** A row of the picker. A trade by name can also be corrected, and a branch left out. */
export function TradeOptionRow({ option }: { option: TradeOption }): ReactElement {
  const { choice, isOn, leftOutBy, label, hint, count } = option;
  const { t, number } = useWording();
  const { palette } = useLook();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  return (
    <View style={styles.row}>
      <Fill>
        <OptionRow
          title={label}
          hint={hint}
          trailing={number(count)}
          mark={{ role: 'checkbox', isOn }}
          onPress={() => dispatch(toggleChoice(choice))}
        />
      </Fill>
      {choice.kind === 'trade' && !isByName(choice) && <View style={[styles.action, { borderColor: palette.band }]} />}
      {isByName(choice) && (
        <SideAction
          icon="pencil"
          title={t('trades.edit')}
          subject={label}
          onPress={() => routes.navigate('Trade', { trade: choice.trade })}
        />
      )}
      {choice.kind === 'branch' && (
        <SideAction
          icon="minus-circle-outline"
          title={t(leftOutBy ? 'trades.leftOut' : 'trades.leaveOut')}
          subject={[label, hint].filter(Boolean).join(', ')}
          isOn={leftOutBy !== null}
          onPress={() => dispatch(toggleChoice(leftOutBy ?? oppositeOf(choice)))}
        />
      )}
    </View>
  );
}

interface SideActionProps {
  icon: IconName;
  title: string;
  /** What it acts on, for screen readers. */
  subject: string;
  /** Set for an action that stays on. */
  isOn?: boolean;
  onPress: () => void;
}

function SideAction({ icon, title, subject, isOn, onPress }: SideActionProps): ReactElement {
  const { palette } = useLook();
  const ink = isOn ? 'onButton' : 'normal';
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={`${title}: ${subject}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.action,
        { borderColor: palette.band },
        isOn && { backgroundColor: palette.button },
        pressed && DIMMED,
      ]}
    >
      <Icon name={icon} ink={ink} size={20} />
      <Label centred size="caption" weight="bold" ink={ink} maxFontSizeMultiplier={1.3}>
        {title}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: {
    minWidth: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderStartWidth: BORDER.rule,
    borderBottomWidth: BORDER.rule,
  },
});
