import type { z } from 'zod';

import { parseJson } from './parse-json';
import type { ErrorReporter } from './services';
import type { TwinFile } from './storage/twin-file';

/** Describes one thing that is kept on this phone and never synced. */
export interface LocalValue<T> {
  key: string;
  schema: z.ZodType<T>;
  fallback: T;
}

export interface LocalValues {
  /** The same object each time, until the value is set or removed. */
  get<T>(value: LocalValue<T>): T;
  /** Throws, changing nothing, when storage fails. */
  set<T>(value: LocalValue<T>, next: T): void;
  remove<T>(value: LocalValue<T>): void;
  /** Returns how to stop listening. */
  subscribe(listener: () => void): () => void;
}

export interface ClearableValues extends LocalValues {
  clear(): void;
}

export function createLocalValues(file: TwinFile, monitoring: ErrorReporter): ClearableValues {
  const loaded = new Map<string, unknown>();
  const listeners = new Set<() => void>();

  function load<T>({ key, schema, fallback }: LocalValue<T>): T {
    const text = file.get(key);
    if (text === undefined) return fallback;

    const parsed = schema.safeParse(parseJson(text));
    if (parsed.success) return parsed.data;

    monitoring.report(new Error(`The local value "${key}" cannot be read.`));
    return fallback;
  }

  return {
    get<T>(value: LocalValue<T>): T {
      if (!loaded.has(value.key)) loaded.set(value.key, load(value));

      // Whatever is under this key came through `load` or `set`, typed by the same LocalValue.
      return loaded.get(value.key) as T;
    },
    set({ key }, next) {
      file.set(key, JSON.stringify(next));
      loaded.set(key, next);
      listeners.forEach((listener) => listener());
    },
    remove({ key }) {
      file.remove(key);
      loaded.delete(key);
      listeners.forEach((listener) => listener());
    },
    clear() {
      file.clear();
      loaded.clear();
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    },
  };
}
