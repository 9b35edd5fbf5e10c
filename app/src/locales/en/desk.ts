export const desk = {
  search: {
    title: 'Find',
    prompt: 'Find a product, partner or document',
    field: 'Name, code, number or screen',
    results: 'Results',
    noDocuments: 'Documents cannot be searched until the server answers.',
  },
  unknown: {
    screen: 'Not found',
    title: 'Nothing is at this address',
    message: 'Check the link for a missing or mistyped part.',
  },
  refused: {
    screen: 'No access',
    title: 'Your roles do not include this screen',
    message: 'The owner can change your roles under Settings.',
  },
  goHome: 'Go to Home',
  latestDocuments: 'Latest documents',
};
