const carriesFiles = ({dataTransfer}: DragEvent) =>
  Boolean(dataTransfer?.types.includes('Files'));

/** A browser opens a file or link that is dropped on a page, in place of the app. Text may still be dragged into a field. */
export function refuseStrayDrops() {
  function refuse(event: DragEvent) {
    const intoField =
      event.target instanceof Element &&
      event.target.matches('input, textarea');
    if (event.defaultPrevented || (intoField && !carriesFiles(event))) return;
    event.preventDefault();
    event.dataTransfer!.dropEffect = 'none';
  }
  window.addEventListener('dragover', refuse);
  window.addEventListener('drop', refuse);
}

/** Takes a file that is dropped anywhere on the page, or the first of several. Gives a way to stop. */
export function watchDrops(
  onHover: (hovering: boolean) => void,
  onDrop: (file: File | undefined) => void,
) {
  const watch = new AbortController();
  const on = (
    type: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
    act?: (event: DragEvent) => void,
  ) =>
    document.addEventListener(
      type,
      event => {
        if (!carriesFiles(event)) return;
        event.preventDefault();
        act?.(event);
      },
      {signal: watch.signal},
    );

  // A drag enters the next element before it leaves the last.
  let entered: EventTarget | null = null;
  on('dragenter', ({target}) => {
    entered = target;
    onHover(true);
  });
  on('dragover');
  on('dragleave', ({target}) => onHover(target !== entered));
  on('drop', ({dataTransfer}) => {
    onHover(false);
    onDrop(dataTransfer?.files[0]);
  });

  return () => {
    watch.abort();
    onHover(false);
  };
}
