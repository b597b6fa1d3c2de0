import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Message {
  text: string;
  undo?: () => Promise<unknown>;
  /** The window y of a tap that may be repeated. The message keeps clear of it. */
  tapY?: number;
}

export interface DialogRequest {
  title: string;
  body: string;
  confirmLabel: string;
  /** Absent for a notice with a single button. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenDialog extends DialogRequest {
  close(isConfirmed: boolean): void;
}

export interface FeedbackState {
  message: Message | null;
  dialog: OpenDialog | null;
  /** Counts every visible dialog, including those that screens render themselves. */
  openDialogCount: number;
  /** Returns the function that unregisters the dialog. */
  registerOpenDialog(): () => void;
  showMessage(message: Message): void;
  dismissMessage(): void;
  /** Resolves to true if the user confirms. */
  showDialog(request: DialogRequest): Promise<boolean>;
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
  return createStore((set, get) => ({
    message: null,
    dialog: null,
    openDialogCount: 0,
    showMessage: (message) => set({ message }),
    dismissMessage: () => set({ message: null }),

    registerOpenDialog() {
      set({ openDialogCount: get().openDialogCount + 1 });
      return () => set({ openDialogCount: get().openDialogCount - 1 });
    },

    showDialog(request) {
      get().dialog?.close(false);
      return new Promise((resolve) => {
        function close(isConfirmed: boolean): void {
          set({ dialog: null });
          resolve(isConfirmed);
        }
        set({ dialog: { ...request, close } });
      });
    },
  }));
}
