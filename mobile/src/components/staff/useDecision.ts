import { useRefreshQueues } from '../../hooks/useStaffQueues';
import { useRowAction } from '../ui/RowActions';

interface Decision {
  busy: boolean;
  /** The case stays in its list, and shows `message`. */
  decide: (request: () => Promise<unknown>, message: string) => void;
}

/** A refusal reloads the queues too, since a colleague may have been first. */
export function useDecision(): Decision {
  const { busy, run } = useRowAction();
  const refresh = useRefreshQueues();
  return {
    busy,
    decide: (request, message) =>
      run(async () => {
        await request().finally(refresh);
        return { message };
      }),
  };
}
