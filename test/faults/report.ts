import { countResults } from './audit/coverage';
import { calculateExpectedTotals } from './audit/money';
import { OPERATIONS } from './run-operations';
import type { RunState } from './run-state';

const MAX_PRINTED_VIOLATIONS = 5;

export async function printStatistics(run: RunState) {
  const operationCounts = OPERATIONS.map(({ name }) => [
    name,
    {
      attempted: run.attemptCounters.getCount(name),
      succeeded: run.successCounters.getCount(name),
    },
  ]);
  console.table(Object.fromEntries(operationCounts));
  console.table(Object.fromEntries(Object.entries(run.faultCounters.counts).sort()));
  console.table(await countResults(run));
  console.log('Paise, as the provider and the counter recorded them:');
  console.table(calculateExpectedTotals(run));
}

export function printChecks(violationsByCheck: Record<string, string[]>) {
  for (const [check, violations] of Object.entries(violationsByCheck)) {
    console.log(
      violations.length === 0 ? `pass  ${check}` : `FAIL  ${check} (${violations.length})`,
    );
    for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
      console.log(`        ${violation}`);
    }
  }
}
