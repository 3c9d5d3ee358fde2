import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/lib/theme';

import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { useIsTopSheet } from './openSheets';
import { Text } from './Text';
import { useBlurListener } from './useBlurListener';

const MAX_HEIGHT_FRACTION = 0.88;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

interface SheetLayoutProps extends SheetProps {
  /** Keeps the full height, for content that shrinks while the agent searches it. */
  isTall?: boolean;
  /** Turn it off when the content has vertical gestures of its own. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

function SheetModal({
  isOpen,
  onClose,
  title,
  isTall = false,
  isContentDraggable = true,
  children,
}: SheetLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const isTopSheet = useIsTopSheet(isOpen);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const requestClose = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const subscription = BackHandler.addEventListener('hardwareBackPress', requestClose);
    return () => {
      subscription.remove();
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  // A sheet is drawn above every screen, so it would cover the one that a deep link opens.
  useBlurListener(onClose, isOpen);

  /** Reports only a dismissal by gesture. After any other, the owner already knows. */
  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  /** `dismiss` does nothing before the first layout, so a sheet that was closed that early still opens. */
  function handleSnap(index: number): void {
    if (index >= 0 && !isPresentedRef.current) modalRef.current?.dismiss();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      onChange={handleSnap}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {/* A native scroll view ignores `aria-hidden`. */}
        <Column
          gap="md"
          collapsable={false}
          aria-hidden={!isTopSheet}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Row gap="md" justify="space-between">
            <Text variant="section" role="heading">
              {title}
            </Text>
            <IconButton icon="x" size={32} label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet that fits its content. Its children mount when it opens, outside the screen's navigation context. */
export function Sheet(props: SheetLayoutProps): ReactNode {
  const { isOpen } = props;
  const [{ wasOpen, openCount }, setHistory] = useState({ wasOpen: false, openCount: 0 });
  if (isOpen !== wasOpen) setHistory({ wasOpen: isOpen, openCount: openCount + Number(isOpen) });
  // Each opening has its own modal, because one that is closing ignores `present`.
  return openCount > 0 && <SheetModal key={openCount} {...props} />;
}

const useStyles = createStyles((colors) => ({
  background: { borderRadius: radius.sheet, backgroundColor: colors.surface },
  handle: { width: 36, backgroundColor: colors.border },
  content: { paddingHorizontal: spacing.lg },
}));
