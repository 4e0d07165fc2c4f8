export interface BiometricPrompt {
  title: string;
  cancel: string;
}

/** Secrets that only the owner's fingerprint or face releases. */
export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** Shows no prompt. */
  hasSecret(name: string): Promise<boolean>;
  /** False, with nothing kept, if the user backed out or the device would not guard it. */
  guard(
    name: string,
    secret: string,
    prompt: BiometricPrompt,
  ): Promise<boolean>;
  /** Null if the user backed out or was not recognised. */
  release(name: string, prompt: BiometricPrompt): Promise<string | null>;
  forget(name: string): Promise<void>;
}
