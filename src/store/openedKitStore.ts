import { create } from 'zustand';

import type { KitFailure } from '../kit/errors';
import type { OpenedKit } from '../kit/openKit';

/** A `test` or `kept` kit locks like the vault, and `keyRef` names the key that reopens it. */
export type KitOrigin =
  { kind: 'recipient' } | { kind: 'test'; keyRef: string } | { kind: 'kept'; keyRef: string };

export interface EnteredCard {
  /** Null for a typed key. */
  kitId: string | null;
  /** The kit key. In the owner's test it is encrypted under the vault key. */
  keyBytes: Uint8Array;
}

export type KitOpening =
  | { status: 'idle' }
  | { status: 'copying' }
  | { status: 'verifying'; fraction: number }
  | { status: 'failed'; failure: KitFailure }
  | { status: 'open'; kit: OpenedKit; isLatestOwnKit: boolean };

interface OpenedKitState {
  origin: KitOrigin;
  /** The key field's text, which survives a step back to the scanner. */
  typedKeyText: string;
  card: EnteredCard | null;
  /** The encrypted file in the app's storage. */
  filePath: string | null;
  opening: KitOpening;
  /** Stays true while a lock suspends the kit, so that the guide keeps its position. */
  isGuideOpen: boolean;
  /** Aborts the copy or verification in progress. */
  abortController: AbortController | null;
}

export const useOpenedKitStore = create<OpenedKitState>(() => ({
  origin: { kind: 'recipient' },
  typedKeyText: '',
  card: null,
  filePath: null,
  opening: { status: 'idle' },
  isGuideOpen: false,
  abortController: null,
}));
