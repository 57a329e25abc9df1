import { readFile } from 'node:fs/promises';

import type { Plugin } from 'esbuild';

const ROW_LOCK_CLAUSE = 'FOR NO KEY UPDATE';

export const removeRowLocksPlugin: Plugin = {
  name: 'remove-row-locks',
  setup(build) {
    build.onLoad({ filter: /bookings[\\/]locking\.ts$/ }, async (file) => {
      const source = await readFile(file.path, 'utf8');
      const contents = source.replaceAll(ROW_LOCK_CLAUSE, '');
      if (contents === source) throw new Error(`${file.path} has no ${ROW_LOCK_CLAUSE} clause.`);
      return { contents, loader: 'ts' };
    });
  },
};
