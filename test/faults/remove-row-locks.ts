import { readFile } from 'node:fs/promises';

import type { Plugin } from 'esbuild';

/** A row lock, as a TypeORM find option or as SQL. */
const ROW_LOCK_PATTERN = /lock: \{ mode: '\w+' \},?|FOR NO KEY UPDATE/g;

export const removeRowLocksPlugin: Plugin = {
  name: 'remove-row-locks',
  setup(build) {
    build.onLoad({ filter: /bookings[\\/]locking\.ts$/ }, async (file) => {
      const source = await readFile(file.path, 'utf8');
      const contents = source.replaceAll(ROW_LOCK_PATTERN, '');
      if (contents === source) throw new Error(`${file.path} has no match of ROW_LOCK_PATTERN.`);
      return { contents, loader: 'ts' };
    });
  },
};
