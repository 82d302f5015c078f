export * from './check-item';
export { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES, MAX_IMPORT_RECORDS } from './format';
export { type JournalRecord, madeAt, RECORD_KIND_LABELS } from './journal-record';
export * from './read-export';
export * from './write-export';
