export const editor = {
  nothingToReturn: 'Everything on it has been returned already.',
};
