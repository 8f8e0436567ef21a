const DATA_DATE = '2027-01-04 07:00';
const EARLIER_DATA_DATE = '2026-12-28 07:00';
const WEEK_MS = 7 * 86_400_000;

/** Frost held up the roof deck for a week, and with it all the work that waits on the deck. */
const SLIPPED = /^(F4-1[3-8]0|SR-120|BS-(1[5-9]|2)|L[12]-2|(RF|SO|L3|EX|CX)-)/;
const ADDED = 'L1-180';
const DROPPED =
  '%R\t900\t1\t11\t1\tTT_Task\tTK_NotStart\tCP_Drtn\tSR-115\tErect temporary stair tower\t24\t24\t800\t\t\t2027-01-11 07:00\t2027-01-13 15:00';

/** The sample as its planner issued it a week before. Only what a comparison looks at is taken back. */
export function earlierUpdateOf(text: string): string {
  const tables = text.replace(DATA_DATE, EARLIER_DATA_DATE).split(/^(?=%T\t)/m);
  return tables.map((table) => (table.startsWith('%T\tTASK\n') ? earlierTasksOf(table) : table)).join('');
}

function earlierTasksOf(table: string): string {
  const [title, header, ...rows] = table.trimEnd().split('\n');
  const columns = header.split('\t');
  const tasks = rows.map((row) => Object.fromEntries(row.split('\t').map((cell, index) => [columns[index], cell])));
  const lines = tasks
    .filter((task) => task.task_code !== ADDED)
    .map(weekBefore)
    .map((task) => columns.map((column) => task[column] ?? '').join('\t'));
  return [title, header, ...lines, DROPPED, ''].join('\n');
}

function weekBefore(task: Record<string, string>): Record<string, string> {
  if (SLIPPED.test(task.task_code)) {
    return { ...task, restart_date: lessOneWeek(task.restart_date), reend_date: lessOneWeek(task.reend_date) };
  }
  if (task.act_end_date > EARLIER_DATA_DATE) {
    return { ...task, status_code: 'TK_Active', act_end_date: '', reend_date: task.act_end_date };
  }
  return task;
}

function lessOneWeek(time: string): string {
  return new Date(Date.parse(time.slice(0, 10)) - WEEK_MS).toISOString().slice(0, 10) + time.slice(10);
}
