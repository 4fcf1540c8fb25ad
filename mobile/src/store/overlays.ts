import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Question {
  title: string;
  hint?: string;
  confirmLabel: string;
  destructive?: boolean;
}

interface Overlays {
  toast: Toast | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null }));

export const flashMessage = (toast: Toast | null): void => useOverlays.setState({ toast });

/** The app's own dialog, since `Alert.alert` does nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}
