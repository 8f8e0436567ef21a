import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { guardAgainstDoubleTap } from '@/hooks/use-tap-guard';
import { useWording } from '@/hooks/use-wording';

import { Button } from './button';
import { Label } from './label';
import { Panel } from './panel';

const WIDEST = COLUMN_WIDTH * 0.7;

interface QuestionProps {
  title: string;
  detail: string;
  onCancel: () => void;
  /** The children are the answers' buttons. Cancel follows them. */
  children: ReactNode;
}

/** Builds on Paper's Modal, since its Dialog names the backdrop in English whatever the language. */
export function Question({ title, detail, onCancel, children }: QuestionProps): ReactElement {
  const { t } = useWording();
  // On iOS, Paper would put a `maxWidth` on another view than the one that it centres.
  const width = Math.min(useWindowDimensions().width, WIDEST);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    guardAgainstDoubleTap();
    return guardAgainstDoubleTap;
  }, []);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('action.close')}
        contentContainerStyle={[styles.modal, { width }]}
      >
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <Panel style={styles.panel}>
            <Label role="heading" capitals size="lead">
              {title}
            </Label>
            <Label>{detail}</Label>
            {children}
            <Button variant="plain" title={t('action.cancel')} onPress={onCancel} />
          </Panel>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { maxHeight: '100%', alignSelf: 'center', boxShadow: 'none' },
  content: { padding: SPACE.md },
  panel: { padding: SPACE.md, gap: SPACE.md },
});
