import type { Pacer } from '../io/pacer';
import type { Project } from '../model/schedule';
import { prepareTrades } from '../trades/by-name';
import { activitiesByName } from '../trades/row-names';
import { linksBySuccessor } from './hand-off';
import { daysOf } from './look-ahead';

/** Builds in slices the indexes that the look-ahead would otherwise build during its first taps. */
export async function prepareQueries(versions: Project[], language: string, pacer: Pacer): Promise<void> {
  for (const project of versions) {
    await prepareTrades(project, language, pacer);
    for (const buildIndex of [daysOf, activitiesByName, linksBySuccessor]) {
      buildIndex(project);
      await pacer.step();
    }
  }
}
