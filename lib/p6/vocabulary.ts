import type { LagCalendar, RelationType } from '../model/schedule';
import type { ActivityStatus, ActivityType, PercentType } from './records';

/** P6's words for a set of values. Each list starts with the XER word, which is the one written. */
class Vocabulary<Value extends string> {
  private readonly values = new Map<string, Value>();

  constructor(private readonly words: Record<Value, readonly string[]>) {
    for (const value of Object.keys(words) as Value[]) {
      for (const word of words[value]) this.values.set(word, value).set(folded(word), value);
    }
  }

  /** Takes the XER or the P6 XML word, in any letter case and with or without its spaces. Null for any other. */
  read(word: string): Value | null {
    return this.values.get(word) ?? this.values.get(folded(word)) ?? null;
  }

  xerWord(value: Value): string {
    return this.words[value][0];
  }
}

function folded(word: string): string {
  return word.replace(/[\s_-]+/g, '').toLowerCase();
}

export const ACTIVITY_KINDS = new Vocabulary<ActivityType>({
  task: ['TT_Task', 'TT_Rsrc', 'Task Dependent', 'Resource Dependent'],
  levelOfEffort: ['TT_LOE', 'Level of Effort'],
  wbsSummary: ['TT_WBS', 'WBS Summary'],
  startMilestone: ['TT_Mile', 'Start Milestone'],
  finishMilestone: ['TT_FinMile', 'Finish Milestone'],
});

export const STATUSES = new Vocabulary<ActivityStatus>({
  notStarted: ['TK_NotStart', 'Not Started'],
  inProgress: ['TK_Active', 'In Progress'],
  complete: ['TK_Complete', 'Completed'],
});

export const PERCENT_TYPES = new Vocabulary<PercentType>({
  physical: ['CP_Phys', 'Physical'],
  duration: ['CP_Drtn', 'Duration'],
  units: ['CP_Units', 'Units'],
});

export const LINK_TYPES = new Vocabulary<RelationType>({
  FS: ['PR_FS', 'FS', 'Finish to Start'],
  SS: ['PR_SS', 'SS', 'Start to Start'],
  FF: ['PR_FF', 'FF', 'Finish to Finish'],
  SF: ['PR_SF', 'SF', 'Start to Finish'],
});

export const CRITICAL_PATH_TYPES = new Vocabulary({
  float: ['CT_TotFloat', 'Critical Float'],
  longestPath: ['CT_DrivPath', 'Longest Path'],
});

export const LAG_CALENDARS = new Vocabulary<LagCalendar>({
  predecessor: ['rcal_Predecessor', 'Predecessor Activity Calendar'],
  successor: ['rcal_Successor', 'Successor Activity Calendar'],
  project: ['rcal_ProjDefault', 'Project Default Calendar'],
  '24hour': ['rcal_24Hour', '24 Hour Calendar'],
});

/** The notebook topic under which this app's exports keep plain notes. It is read back without a heading. */
export const PLAIN_NOTES_TOPIC = 'Activity notes';
