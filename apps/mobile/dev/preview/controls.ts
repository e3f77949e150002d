/** The choices that the panel offers for each stand-in. The first is the default. */
export const CONTROL_CHOICES = {
  network: ['online', 'offline'],
  cameraPermission: ['granted', 'denied', 'unavailable'],
  speechPermission: ['granted', 'denied', 'unavailable'],
  storeOutcome: ['purchased', 'pending', 'cancelled', 'refused', 'unavailable', 'unresponsive'],
  adOutcome: ['filled', 'noFill'],
  textScale: ['1', '1.5', '2'],
} as const;

export type Controls = {
  [Name in keyof typeof CONTROL_CHOICES]: (typeof CONTROL_CHOICES)[Name][number];
} & {
  /** What the speech stand-in hears. */
  transcript: string;
};

const DEFAULT_TRANSCRIPT = 'queue you blank tee ee';

// The panel and the app are separate documents. They share the controls through localStorage.
export function getControl<Name extends keyof Controls>(name: Name): Controls[Name] {
  const defaults = { ...CONTROL_CHOICES, transcript: [DEFAULT_TRANSCRIPT] };
  return (localStorage.getItem(`controls.${name}`) ?? defaults[name][0]) as Controls[Name];
}

export function setControl(name: keyof Controls, value: string): void {
  localStorage.setItem(`controls.${name}`, value);
}

/** Calls `listener` when the panel changes a control. Returns the unsubscribe function. */
export function subscribeToControls(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
