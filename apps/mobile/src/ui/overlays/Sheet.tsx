import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Text } from '../Text';
import { SheetContent } from './SheetContent';
import { SheetFrame } from './SheetFrame';
import { useModalAutoFocus } from './useModalAutoFocus';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet that edits the state of the screen below it. It is visible while mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const handleShow = useModalAutoFocus();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={handleShow}
      onRequestClose={() => onClose()}
    >
      {/* A modal has its own native root on Android, which needs its own gesture root. */}
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={() => onClose()}>
        <SheetFrame onClose={onClose}>
          <SheetContent>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {children}
          </SheetContent>
        </SheetFrame>
      </GestureHandlerRootView>
    </Modal>
  );
}
