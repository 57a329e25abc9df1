// The simulated time is the modification time of a file, which every process reads atomically.
import { statSync, utimesSync } from 'node:fs';

export function readClock(clockFile: string) {
  return Math.round(statSync(clockFile).mtimeMs);
}

export function setClock(clockFile: string, time: number) {
  utimesSync(clockFile, new Date(time), new Date(time));
}
