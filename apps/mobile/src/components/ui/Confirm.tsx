import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Asks in the app's own dialog, since the system's alert does nothing in a browser. */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Question & { resolve: (isConfirmed: boolean) => void }>();
  const ask = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(isConfirmed: boolean) {
    asked?.resolve(isConfirmed);
    setAsked(undefined);
  }

  return (
    <ConfirmContext value={ask}>
      {children}
      {asked && (
        <Modal transparent statusBarTranslucent aria-label={asked.title} onRequestClose={() => answer(false)}>
          <View className="flex-1 items-center justify-center bg-black/50 p-6">
            <View className="w-full max-w-sm gap-3 rounded-3xl bg-page p-6">
              <Text variant="section">{asked.title}</Text>
              {asked.message ? <Text tone="muted">{asked.message}</Text> : null}
              <Button
                className="mt-3"
                label={asked.confirmLabel}
                variant={asked.danger ? 'danger' : 'ink'}
                onPress={() => answer(true)}
              />
              <Button
                label={asked.cancelLabel ?? 'Not now'}
                variant="secondary"
                onPress={() => answer(false)}
              />
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}
