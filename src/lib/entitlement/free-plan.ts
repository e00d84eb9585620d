/** On the free plan, only this many of the most recently created jobs are editable. */
export const FREE_JOB_LIMIT = 3;
