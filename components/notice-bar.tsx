import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { withTapGuard } from '@/hooks/use-tap-guard';
import { useWording } from '@/hooks/use-wording';
import { noticeDismissed } from '@/store/notice-slice';

import { IconButton } from './ui/icon-button';
import { Label } from './ui/label';
import { Fill, Line } from './ui/line';
import { Panel } from './ui/panel';

/** Stays over any screen until it is closed, below the top bar so that Back stays in reach. */
export function NoticeBar(): ReactElement | null {
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  const { target } = useLook();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notice);
  if (notice === null) return null;
  return (
    <View style={[styles.bar, { top: top + target }]}>
      <Panel role="alert" ink="late">
        <Line>
          <Fill>
            <Label weight="medium">{t(notice.key, { job: notice.job ?? '' })}</Label>
          </Fill>
          <IconButton
            icon="close"
            label={t('action.close')}
            onPress={withTapGuard(() => dispatch(noticeDismissed()))}
          />
        </Line>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, padding: SPACE.sm },
});
