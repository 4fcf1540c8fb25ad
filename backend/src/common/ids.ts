import { v7 } from 'uuid';

/** Ids rise with time, so ordering by id lists rows oldest first with no ties. */
export const newId = (): string => v7();

/** When an id was made, by the machine's clock. */
export const instantOfId = (id: string): number => parseInt(id.slice(0, 8) + id.slice(9, 13), 16);
