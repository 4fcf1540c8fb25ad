import { v7 } from 'uuid';

/** Ids rise with time, so ordering by id lists rows oldest first with no ties. */
export const newId = (): string => v7();
