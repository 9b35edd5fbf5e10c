/** Millions leave no room for a name beside them, and so get a line of their own. */
export const isLongFigure = (figure = '') => figure.length > 11;
