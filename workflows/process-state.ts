import { Mutex } from 'async-mutex';

import type { Screenshot } from '@/domain/images/screenshot';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';

interface TaskQueue {
  mutex: Mutex;
  nextTask(): Promise<void>;
  /** The run of `nextTask`, which its callers share. Null once it has started. */
  nextRun: Promise<void> | null;
}

export interface DeletedLeaf {
  leaf: Leaf;
  screenshots: Screenshot[];
  deletedAt: number;
}

export interface ActiveLeafEntry {
  /** Orders the leaves of equal urgency. */
  rowId: number;
  summary: LeafSummary;
  /** When time next changes the leaf. */
  expiresAt: number;
}

/** The result of the last `refreshActiveLeaves`. */
interface ActiveLeaves {
  /** Most urgent first. */
  entries: ActiveLeafEntry[];
  /** Those of `entries`. The array is replaced only when a leaf changes. */
  summaries: LeafSummary[];
  /** How many rows of the change log are applied. */
  changeCount: number;
  /** The tier that the summaries are redacted for. Null before the first read. */
  isPro: boolean | null;
  readAt: number;
  /** The earliest `expiresAt` of `entries`. */
  expiresAt: number;
}

export const UNREAD_ACTIVE_LEAVES: ActiveLeaves = {
  entries: [],
  summaries: [],
  changeCount: 0,
  isPro: null,
  readAt: 0,
  expiresAt: 0,
};

/** What workflows keep in memory between calls. A restart resets it. */
export interface ProcessState {
  taskQueuesByName: Map<string, TaskQueue>;
  importLock: { mutex: Mutex; reviewCount: number };
  /** Held by an export or restore, each of which deletes the files of earlier ones. */
  backupMutex: Mutex;
  /** Held while `canPreviewAsset` decodes an image, which bounds the memory that a grid needs. */
  previewMutex: Mutex;
  /** By asset id, the hash of each photo that photo cleanup has compared. */
  assetHashes: Map<string, string>;
  /** By asset id, the words that `canPreviewAsset` has recognised. */
  assetWords: Map<string, string[]>;
  activeLeaves: ActiveLeaves;
  /** Deletions that can still be undone, by leaf id. */
  deletedLeaves: Map<string, DeletedLeaf>;
  /** How often `reconcileOutputs` has run. */
  reconcileCount: number;
  /** The outputs stay correct until this timestamp, unless the leaves or settings change. */
  nextReconcileAt: number;
  /** The reminders that the system has accepted from this process. */
  submittedReminderIds: Set<string>;
  /** Null while it is unknown which geofences the system monitors. */
  registeredGeofencesJson: string | null;
  /** Null while it is unknown which leaves the system search has. */
  systemSearchInputJson: string | null;
  /** Files of the watched directory that need not be hashed again. */
  importedFileVersions: Set<string>;
}

export function createProcessState(): ProcessState {
  return {
    taskQueuesByName: new Map(),
    importLock: { mutex: new Mutex(), reviewCount: 0 },
    backupMutex: new Mutex(),
    previewMutex: new Mutex(),
    assetHashes: new Map(),
    assetWords: new Map(),
    activeLeaves: UNREAD_ACTIVE_LEAVES,
    deletedLeaves: new Map(),
    reconcileCount: 0,
    nextReconcileAt: 0,
    submittedReminderIds: new Set(),
    registeredGeofencesJson: null,
    systemSearchInputJson: null,
    importedFileVersions: new Set(),
  };
}

/** Makes the first clock tick from `timestamp` on reconcile the outputs. The default is the next tick. */
export function scheduleReconcile(state: ProcessState, timestamp = 0): void {
  state.nextReconcileAt = Math.min(state.nextReconcileAt, timestamp);
}
