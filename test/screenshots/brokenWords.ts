/** Runs in the page. Gives the words and figures in front that are seen split over two lines, and the figures that are cut short. */
export function brokenWords() {
  // Chinese may break anywhere, and a name of 17 letters has to.
  const words =
    /\b[A-Z]{2}\d{8,}|(?<!\p{L})\p{Script=Latin}{2,16}(?!\p{L})|(?:(?<!\S)[-−])?\p{Sc}?\d[\d.,]*\d/gu;
  const sheet = [...document.querySelectorAll('[role=dialog]')].at(-1);
  const texts = document.createTreeWalker(
    sheet ?? document.body,
    NodeFilter.SHOW_TEXT,
  );
  const range = new Range();
  const found = new Set<string>();

  for (let text; (text = texts.nextNode());) {
    const box = text.parentElement;
    if (!box.checkVisibility({visibilityProperty: true})) continue;
    // Lines below it have given way to an ellipsis.
    const {bottom, right} = box.getBoundingClientRect();
    for (const {0: word, index} of text.data.matchAll(words)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = [...range.getClientRects()]
        .map(({top, height}) => top + height / 2)
        .filter(middle => middle < bottom);
      if (new Set(lines).size > 1) found.add(word);
      const cut =
        getComputedStyle(box).textOverflow === 'ellipsis' &&
        box.scrollWidth > box.clientWidth &&
        range.getBoundingClientRect().right > right;
      if (cut && /\p{Sc}|\d[.,]\d/u.test(word)) found.add(word);
    }
  }
  return [...found];
}
