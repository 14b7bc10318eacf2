import type { BackupProblem } from '../backup/refusal';
import { pathName, type Violation } from '../project/checkProject';
import { LIMITS } from './inputProblem';
import { joined } from './names';
import type { Words } from './words';

function allowedBy(violation: Violation, words: Words): string {
  const { t } = words;
  switch (violation.rule) {
    case 'oneOf': {
      const { values } = violation;
      return values.length === 1
        ? t('refusal.allowed.only', { value: JSON.stringify(values[0]) })
        : t('refusal.allowed.oneOf', { values: joined(values.map(String), words) });
    }
    case 'below': {
      const { count, of, division } = violation;
      return t(`refusal.allowed.${count > 0 ? 'below' : 'none'}`, { last: count - 1, of, division });
    }
    case 'ownerId':
      return t('refusal.allowed.ownerId', { id: violation.id });
    default:
      return t(`refusal.allowed.${violation.rule}`, LIMITS);
  }
}

function reasonFor(problem: BackupProblem, words: Words): string {
  const { t } = words;
  if (problem.code === 'notJson') return t('refusal.notJson', { line: problem.line });
  if (problem.code !== 'field') return t(`refusal.${problem.code}`);
  const { violation, found, project } = problem;
  if (violation.path.length === 0) return t(project ? 'refusal.notProject' : 'refusal.notBackup');
  const rule = { field: pathName(violation.path), allowed: allowedBy(violation, words) };
  return found === null ? t('refusal.missingField', rule) : t('refusal.field', { ...rule, found });
}

export function describeBackupProblem(problem: BackupProblem, words: Words): string {
  const reason = reasonFor(problem, words);
  if (!problem.project) return reason;
  const { position, name } = problem.project;
  return name
    ? words.t('refusal.namedProject', { position, name, reason })
    : words.t('refusal.project', { position, reason });
}
