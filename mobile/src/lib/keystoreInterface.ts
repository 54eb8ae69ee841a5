/** Holds one secret: the signed-in session. */
export interface Keystore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
