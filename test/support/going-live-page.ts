import { readFileSync } from 'node:fs';

const PAGE_PATH = 'docs/going-live.md';

/** The first code block under each heading that has one. */
function readCodeBlocks() {
  return readFileSync(PAGE_PATH, 'utf8')
    .split(/^#+ /m)
    .flatMap((section) => {
      const code = /^```\w+\n(.*?)^```/ms.exec(section)?.[1];
      return code ? { heading: section.split('\n')[0].replaceAll('`', ''), code } : [];
    });
}

export function readOperatorFiles() {
  return readCodeBlocks()
    .filter(({ heading }) => heading.startsWith('operator/'))
    .map(({ heading, code }) => ({ filePath: heading, content: code }));
}

export function readShellScript(heading: string) {
  const block = readCodeBlocks().find((candidate) => candidate.heading === heading);
  if (!block) throw new Error(`${PAGE_PATH} has no code block under the heading "${heading}".`);
  return block.code;
}
