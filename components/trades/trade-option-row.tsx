import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { TradeOption } from '@/lib/picker/sections';
import { isByName, oppositeOf } from '@/lib/trades/choices';
import { toggleChoice } from '@/store/trades';

import { DIMMED } from '../ui/frame';
import { Icon, type IconName } from '../ui/icon';
import { Label } from '../ui/label';
import { OptionRow } from '../ui/option-row';

const ACTION_WIDTH = 72;

/** Besides being ticked, a trade by name can be corrected, and a branch left out. */
export function TradeOptionRow({ option }: { option: TradeOption }): ReactElement {
  const { choice, isOn, leftOutBy, label, hint, count } = option;
  const { t, number } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  let action: ReactElement | undefined;
  if (isByName(choice)) {
    const edit = (): void => routes.navigate('Trade', { trade: choice.trade });
    action = <SideAction icon="pencil" title={t('trades.edit')} subject={label} onPress={edit} />;
  } else if (choice.kind === 'branch') {
    action = (
      <SideAction
        icon="minus-circle-outline"
        title={t(leftOutBy ? 'trades.leftOut' : 'trades.leaveOut')}
        subject={[label, hint].filter(Boolean).join(', ')}
        isOn={leftOutBy !== null}
        onPress={() => dispatch(toggleChoice(leftOutBy ?? oppositeOf(choice)))}
      />
    );
  } else if (option.choice.kind === 'trade') {
    // Other work has no words. The gap keeps its count in line with the others.
    action = <View style={styles.action} />;
  }
  return (
    <OptionRow
      title={label}
      hint={hint}
      trailing={number(count)}
      mark={{ role: 'checkbox', isOn }}
      action={action}
      onPress={() => dispatch(toggleChoice(choice))}
    />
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
      style={({ pressed }) => [styles.action, isOn && { backgroundColor: palette.button }, pressed && DIMMED]}
    >
      <Icon name={icon} ink={ink} size={20} />
      <Label centred size="caption" weight="bold" ink={ink} maxFontSizeMultiplier={1.3}>
        {title}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.button,
  },
});
