import { vi } from 'vitest';

import type { Device } from './test-phone';

function pathsWith({ disk }: Device, part: string) {
  return [...disk.keys()].filter((path) => path.includes(part));
}

/** Empties one twin of every file, as a kill during compaction can. */
export function emptyTwin(device: Device, twin: 'a' | 'b') {
  pathsWith(device, `.${twin}/`).forEach((path) => device.disk.delete(path));
}

/** Replaces a record's stored text in both twins. */
export function damageRecord(device: Device, id: string, text: string) {
  pathsWith(device, id).forEach((path) => device.disk.set(path, text));
}

export function failFirstWriteOf({ disk }: Device, id: string) {
  const write = disk.set.bind(disk);
  const writes = vi.spyOn(disk, 'set').mockImplementation((path, value) => {
    if (!path.includes(id)) return write(path, value);

    writes.mockRestore();
    throw new Error('The disk is full.');
  });
}

export function everythingOn({ disk }: Device) {
  return [...disk.values()].join('\n');
}

export function copyKeychain(from: Map<string, string>, to: Map<string, string>) {
  from.forEach((value, name) => to.set(name, value));
}
