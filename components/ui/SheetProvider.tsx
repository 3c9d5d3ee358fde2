import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Column } from './Layout';
import { useHasOpenSheet } from './openSheets';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ConfirmAction = (confirmation: Confirmation) => Promise<boolean>;

interface ConfirmationRequest extends Confirmation {
  requestId: number;
  isOpen: boolean;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<ConfirmAction | null>(null);

/** Returns a function that asks in a sheet, and resolves to false when the sheet is dismissed. */
export function useConfirm(): ConfirmAction {
  const confirmAction = use(ConfirmContext);
  if (!confirmAction) throw new Error('useConfirm requires a SheetProvider');
  return confirmAction;
}

export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const hasOpenSheet = useHasOpenSheet();
  const [request, setRequest] = useState<ConfirmationRequest>();

  // A request that another replaces counts as declined. For an answered request this has no effect.
  useEffect(() => () => request?.resolve(false), [request]);

  function confirmAction(confirmation: Confirmation): Promise<boolean> {
    return new Promise((resolve) => {
      setRequest((previous) => ({ ...confirmation, requestId: (previous?.requestId ?? 0) + 1, isOpen: true, resolve }));
    });
  }

  function answerRequest(isConfirmed: boolean): void {
    setRequest(request && { ...request, isOpen: false });
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirmAction}>
      <BottomSheetModalProvider>
        {/* A collapsable view would be created natively when it becomes hidden, which moves the screens. */}
        <Column fill collapsable={false} aria-hidden={hasOpenSheet}>
          {children}
        </Column>
        {request && (
          <Sheet
            key={request.requestId}
            isOpen={request.isOpen}
            title={request.title}
            onClose={() => answerRequest(false)}
          >
            <Text color="secondary">{request.message}</Text>
            <Column gap="sm">
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'destructive' : 'primary'}
                onPress={() => answerRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={() => answerRequest(false)}
              />
            </Column>
          </Sheet>
        )}
      </BottomSheetModalProvider>
    </ConfirmContext>
  );
}
