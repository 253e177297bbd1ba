import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const DISCARD_QUESTION: Question = {
  title: 'Discard what you typed?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Asks in the app's own dialog, since the system's alert does nothing in a browser. */
export const useConfirm = () => useContext(ConfirmContext);

/** Wraps a way out, so that it asks first while there is typed text to lose. */
export function useDiscardCheck(isDirty: boolean | undefined, leave: () => void) {
  const confirm = useConfirm();
  return async () => {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) leave();
  };
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Question & { resolve: (isConfirmed: boolean) => void }>();
  const insets = useSafeAreaInsets();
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
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={asked.title}
          onRequestClose={() => answer(false)}
        >
          <ScrollView
            className="bg-black/50"
            contentContainerStyle={{
              flexGrow: 1,
              alignItems: 'center',
              justifyContent: 'center',
              paddingHorizontal: 24,
              paddingTop: insets.top + 24,
              paddingBottom: insets.bottom + 24,
            }}
            keyboardShouldPersistTaps="handled"
          >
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
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}
