import { withoutFile } from './corrections';
import { newJob } from './filing';
import { filesOf, type Library, type RecentFile, type StagedCopy } from './job';
import { unreadFile } from './stored';

/** Drops the files whose copies are gone. */
export function withinCopies(library: Library, copyPaths: string[]): Library {
  const gone = filesOf(library).filter(({ localPath }) => !copyPaths.includes(localPath));
  return gone.reduce((rest, { id }) => withoutFile(rest, id), library);
}

/** After damage to the index, no copy may be taken for a leftover. Each that it lacks becomes a job of its own. */
export function withCopiesAdopted(library: Library, copies: (StagedCopy & Pick<RecentFile, 'format'>)[]): Library {
  const known = filesOf(library).map(({ localPath }) => localPath);
  const lost = copies.filter(({ localPath }) => !known.includes(localPath));
  return [...library, ...lost.map((copy) => ({ ...newJob(copy.id, [unreadFile(copy)]), isUnfiled: true }))];
}
