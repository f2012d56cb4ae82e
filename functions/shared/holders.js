/** Returns whether a record's `holderId` is null (joint) or the id of one of `people`. */
export function isHolderInPlan(record, people) {
  return !record.holderId || people.some((person) => person.id === record.holderId);
}
