/** Runs in the page. Gives the words and figures in front that are seen split over two lines. */
export function brokenWords() {
  // Chinese may break anywhere, and a name of 17 letters has to.
  const words = /(?<!\p{L})\p{Script=Latin}{2,16}(?!\p{L})|\d[\d.,]*\d/gu;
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
    const {bottom} = box.getBoundingClientRect();
    for (const {0: word, index} of text.data.matchAll(words)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = [...range.getClientRects()]
        .map(({top, height}) => top + height / 2)
        .filter(middle => middle < bottom);
      if (new Set(lines).size > 1) found.add(word);
    }
  }
  return [...found];
}
