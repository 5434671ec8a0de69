import {v5} from 'uuid';

// A save can make records beside its own. Their ids follow from its id, so that
// a phone can show and edit them before the server has heard of any.

const NAMESPACE = '6f0c1d3e-5b7a-4c52-9d1e-8a4f2b6c7e90';

export const renewalExpenseIdOf = versionId =>
  v5(`renewal ${versionId}`, NAMESPACE);

/** Of the series that the expense is in, or would start. */
export const seriesIdOf = ({id, seriesId}) =>
  seriesId ?? v5(`series ${id}`, NAMESPACE);

export const instanceIdOf = (seriesId, seriesIndex) =>
  v5(`instance ${seriesId} ${seriesIndex}`, NAMESPACE);
