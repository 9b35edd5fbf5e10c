import {useState} from 'react';

/** The products that are ticked, whatever is searched for meanwhile. `ticked` is undefined until the user starts to choose. */
export function useTicking() {
  const [ticked, setTicked] = useState<ReadonlySet<string>>();
  return {
    ticked,
    start: () => setTicked(new Set()),
    stop: () => setTicked(undefined),
    add: (ids: string[]) => setTicked(had => new Set([...(had ?? []), ...ids])),
    toggle: (id: string) =>
      setTicked(had => {
        const next = new Set(had);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
  };
}

export type Ticking = ReturnType<typeof useTicking>;
