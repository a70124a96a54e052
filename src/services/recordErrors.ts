import type { RecordKind } from '../domain/drafts';

export class RecordNotFoundError extends Error {
  constructor(kind: RecordKind, recordId: string) {
    super(`The active vault has no such record: kind=${kind} recordId=${recordId}`);
  }
}

export class DamagedRecordError extends Error {
  constructor(
    readonly kind: RecordKind,
    readonly record: { id: string; title: string },
  ) {
    super(`Stored content fails authentication: kind=${kind} id=${record.id}`);
  }
}
