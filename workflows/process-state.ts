import { Mutex } from 'async-mutex';

import type { LeafSummary } from '@/domain/leaves/leaf-summary';

export interface TaskQueue {
  mutex: Mutex;
  nextTask(): Promise<void>;
  /** The run of `nextTask`, which its callers share. Null once it has started. */
  nextRun: Promise<void> | null;
}

/** What workflows keep in memory between calls. A restart resets it. */
export interface ProcessState {
  taskQueuesByName: Map<string, TaskQueue>;
  importLock: { mutex: Mutex; reviewCount: number };
  /** Held by an export or restore, each of which deletes the files of earlier ones. */
  backupMutex: Mutex;
  /** By asset id, the hash of each photo that photo cleanup has compared. */
  assetHashes: Map<string, string>;
  /** The active leaves of the previous read. A write never needs to invalidate them. */
  summariesByRevision: Map<string, LeafSummary>;
  /** The input of the reconcilers. Each `reconcileOutputs` replaces the array. */
  leavesToReconcile: LeafSummary[];
  /** The reminders that the system has accepted from this process. */
  submittedReminderIds: Set<string>;
  /** Null while it is unknown which geofences the system monitors. */
  registeredGeofencesJson: string | null;
  /** Files of the watched directory that need not be hashed again. */
  importedFileVersions: Set<string>;
}

export function createProcessState(): ProcessState {
  return {
    taskQueuesByName: new Map(),
    importLock: { mutex: new Mutex(), reviewCount: 0 },
    backupMutex: new Mutex(),
    assetHashes: new Map(),
    summariesByRevision: new Map(),
    leavesToReconcile: [],
    submittedReminderIds: new Set(),
    registeredGeofencesJson: null,
    importedFileVersions: new Set(),
  };
}
