/** A server's clock that can be set. */
export function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    /** The clock runs on from that moment. */
    set: (moment: string | Date) =>
      void (offset = new Date(moment).getTime() - Date.now()),
    advance: (ms: number) => void (offset += ms),
    reset: () => void (offset = 0),
  };
}
export type SettableClock = ReturnType<typeof createClock>;
