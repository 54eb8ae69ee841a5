export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** A sheet is its own window on a phone, so each has an outlet and the newest one shows. */
  outlets: readonly string[];
}

let state: ToastState = { toast: null, outlets: [] };
const listeners = new Set<() => void>();

function update(change: Partial<ToastState>): void {
  state = { ...state, ...change };
  listeners.forEach(listener => listener());
}

/** A passing message at the foot of the screen. It replaces the one before. */
export function showToast(toast: Toast): void {
  update({ toast });
}

export function hideToast(): void {
  if (state.toast) {
    update({ toast: null });
  }
}

export function toastFor(outlet: string): Toast | null {
  return state.outlets[state.outlets.length - 1] === outlet ? state.toast : null;
}

export function openOutlet(outlet: string, onChange: () => void): () => void {
  listeners.add(onChange);
  // What was said before a sheet opened is not about that sheet.
  update({ outlets: [...state.outlets, outlet], toast: null });
  return () => {
    listeners.delete(onChange);
    update({ outlets: state.outlets.filter(each => each !== outlet) });
  };
}
