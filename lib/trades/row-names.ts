import { groupedBy, perActivity } from '../model/project-index';
import { searchForm } from '../model/search-form';

export const searchNamesOf = perActivity(() => (activity) => searchForm(activity.name).trim());

/** The activities that carry each name, whatever its case and spacing. */
export const activitiesByName = groupedBy(({ activities }) => activities, searchNamesOf);
